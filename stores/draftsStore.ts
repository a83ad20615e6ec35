import { mixed, object } from "yup";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createValidator, textSchema } from "@/domain/schemas";
import { TOOL_IDS, type ToolId } from "@/domain/tools/toolId";
import type { Services } from "@/services/services";
import { encodeRecord, readRecord } from "@/services/storage/records";
import type { TaskQueue } from "@/services/storage/taskQueue";

const DRAFT_PREFIX = "draft/";
export const DRAFT_WRITE_DELAY_MS = 500;

const validateDraft = createValidator(
  object({ label: textSchema, fields: mixed().required() }),
);

/** An unfinished form. The tool validates `fields`. */
export interface LabeledDraft<Fields = unknown> {
  label: string;
  fields: Fields;
}

export interface DraftsState {
  drafts: Partial<Record<ToolId, LabeledDraft>>;
  /** Increases on each `replaceDraft`, so that an open form reloads. */
  revision: number;
  hasWriteFailed: boolean;
  loadDrafts: () => Promise<void>;
  /** Records an edit made in the form. */
  saveDraft: (toolId: ToolId, draft: LabeledDraft) => void;
  /** Records a draft that comes from outside the form. */
  replaceDraft: (toolId: ToolId, draft: LabeledDraft) => void;
  flushDrafts: () => Promise<void>;
}

export function createDraftsStore(
  { storage }: Services,
  { enqueueTask }: TaskQueue,
): StoreApi<DraftsState> {
  const unwrittenDrafts = new Map<ToolId, LabeledDraft>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<DraftsState>((set, get) => {
    async function loadDraft(toolId: ToolId): Promise<void> {
      const result = await readRecord(storage, {
        key: DRAFT_PREFIX + toolId,
        validate: validateDraft,
      });
      if (result.status === "ok")
        set({ drafts: { ...get().drafts, [toolId]: result.value } });
    }

    async function writeDrafts(): Promise<void> {
      try {
        for (const [toolId, draft] of [...unwrittenDrafts]) {
          await storage.setItem(DRAFT_PREFIX + toolId, encodeRecord(draft));
          if (unwrittenDrafts.get(toolId) === draft)
            unwrittenDrafts.delete(toolId);
        }
        set({ hasWriteFailed: false });
      } catch {
        set({ hasWriteFailed: true });
      }
    }

    return {
      drafts: {},
      revision: 0,
      hasWriteFailed: false,
      loadDrafts: async () => {
        await enqueueTask(() => Promise.all(TOOL_IDS.map(loadDraft)));
      },
      saveDraft: (toolId, draft) => {
        set({ drafts: { ...get().drafts, [toolId]: draft } });
        unwrittenDrafts.set(toolId, draft);
        // A running timer is not restarted, so continuous typing cannot postpone the write.
        writeTimer ??= setTimeout(get().flushDrafts, DRAFT_WRITE_DELAY_MS);
      },
      replaceDraft: (toolId, draft) => {
        get().saveDraft(toolId, draft);
        set({ revision: get().revision + 1 });
      },
      flushDrafts: () => {
        clearTimeout(writeTimer);
        writeTimer = undefined;
        return enqueueTask(writeDrafts);
      },
    };
  });
}
