import { TOOL_IDS, type ToolId } from "@/domain/tools/toolId";

export const FREE_TOOL_IDS: ToolId[] = [
  "capability",
  "imr",
  "aql",
  "oee",
  "sigmaLevel",
];
export const PRO_TOOL_IDS = TOOL_IDS.filter(
  (toolId) => !FREE_TOOL_IDS.includes(toolId),
);

export function isToolLocked(toolId: ToolId, hasPro: boolean): boolean {
  return !hasPro && PRO_TOOL_IDS.includes(toolId);
}
