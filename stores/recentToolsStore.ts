import { array, object, type InferType } from "yup";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  createEnumSchema,
  createValidator,
  textSchema,
} from "@/domain/schemas";
import { TOOL_IDS, type ToolId } from "@/domain/tools/toolId";
import type { Services } from "@/services/services";
import { readRecord, updateRecord } from "@/services/storage/records";
import type { TaskQueue } from "@/services/storage/taskQueue";
import { ignoreRejection } from "@/utils/ignoreRejection";

const MAX_RECENT_TOOL_COUNT = 5;

const recentToolsSchema = object({
  tools: array(
    object({ toolId: createEnumSchema(TOOL_IDS), lastUsedAt: textSchema }),
  ).required(),
});

const RECENT_TOOLS_RECORD = {
  key: "recent-tools",
  validate: createValidator(recentToolsSchema),
};

type RecentTools = InferType<typeof recentToolsSchema>;

export interface RecentToolsState extends RecentTools {
  loadRecentTools: () => Promise<void>;
  recordToolUse: (toolId: ToolId) => Promise<void>;
}

export function createRecentToolsStore(
  services: Services,
  { enqueueTask }: TaskQueue,
): StoreApi<RecentToolsState> {
  return createStore<RecentToolsState>((set) => ({
    tools: [],
    loadRecentTools: async () => {
      const result = await enqueueTask(() =>
        readRecord(services.storage, RECENT_TOOLS_RECORD),
      );
      if (result.status === "ok") set({ tools: result.value.tools });
    },
    recordToolUse: (toolId) => {
      const entry = {
        toolId,
        lastUsedAt: services.getCurrentTime().toISOString(),
      };
      const prependEntry = ({ tools }: RecentTools): RecentTools => ({
        tools: [entry, ...tools.filter((tool) => tool.toolId !== toolId)].slice(
          0,
          MAX_RECENT_TOOL_COUNT,
        ),
      });
      set(prependEntry);
      // The list holds no user data, so a failed write is not reported.
      return ignoreRejection(
        enqueueTask(() =>
          updateRecord(
            services.storage,
            RECENT_TOOLS_RECORD,
            { tools: [] },
            prependEntry,
          ),
        ),
      );
    },
  }));
}
