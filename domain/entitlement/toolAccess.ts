import type { ToolId } from "@/domain/tools/toolId";

export const FREE_TOOL_IDS: ToolId[] = [
  "capability",
  "imr",
  "aql",
  "oee",
  "sigmaLevel",
];
