/** In display order. Stored in every record: an id is never renamed or removed. */
export const TOOL_IDS = [
  "capability",
  "performance",
  "imr",
  "xbarR",
  "aql",
  "gageRr",
  "sampleSize",
  "oee",
  "sigmaLevel",
  "pareto",
  "histogram",
  "fmea",
  "fishbone",
  "hypothesisTest",
  "power",
] as const;

export type ToolId = (typeof TOOL_IDS)[number];

export function isToolId(value: unknown): value is ToolId {
  return TOOL_IDS.some((toolId) => toolId === value);
}
