/** Stored in every record: an id is never renamed or removed. */
export const TOOL_IDS = [
  "capability",
  "imr",
  "aql",
  "oee",
  "sigmaLevel",
  "performance",
  "xbarR",
  "gageRr",
  "sampleSize",
  "pareto",
  "histogram",
  "power",
] as const;

export type ToolId = (typeof TOOL_IDS)[number];

export function isToolId(value: unknown): value is ToolId {
  return TOOL_IDS.some((toolId) => toolId === value);
}
