import { TOOL_IDS, type ToolId } from "@/domain/tools/toolId";

export const TOOL_GROUPS = [
  "Capability",
  "Control Charts",
  "Measurement & Inspection",
  "Performance",
] as const;

type ToolGroup = (typeof TOOL_GROUPS)[number];

interface CatalogEntry {
  name: string;
  /** Shown under the name in the header. */
  subtitle: string;
  /** The question that the tool answers, short enough for a tile. */
  question: string;
  group: ToolGroup;
}

export const TOOL_CATALOG: Record<ToolId, CatalogEntry> = {
  capability: {
    name: "Cp/Cpk",
    subtitle: "Process capability",
    question: "Can it hold tolerance?",
    group: "Capability",
  },
  imr: {
    name: "I-MR",
    subtitle: "Individuals and moving range",
    question: "Are readings steady?",
    group: "Control Charts",
  },
  aql: {
    name: "AQL",
    subtitle: "Acceptance sampling",
    question: "Accept or reject?",
    group: "Measurement & Inspection",
  },
  oee: {
    name: "OEE",
    subtitle: "Equipment effectiveness",
    question: "Where is time lost?",
    group: "Performance",
  },
  sigmaLevel: {
    name: "Sigma",
    subtitle: "Sigma, DPMO and yield",
    question: "How many defects?",
    group: "Performance",
  },
};

export function listGroupTools(group: ToolGroup): ToolId[] {
  return TOOL_IDS.filter((toolId) => TOOL_CATALOG[toolId].group === group);
}
