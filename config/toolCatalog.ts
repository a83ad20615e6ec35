import { TOOL_IDS, type ToolId } from "@/domain/tools/toolId";

export const TOOL_GROUPS = [
  "Capability",
  "Control Charts",
  "Measurement & Inspection",
  "Performance",
  "Quality Tools",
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
  performance: {
    name: "Pp/Ppk",
    subtitle: "Process performance",
    question: "What did it deliver?",
    group: "Capability",
  },
  xbarR: {
    name: "X-bar R",
    subtitle: "Subgroup averages and ranges",
    question: "Are subgroups steady?",
    group: "Control Charts",
  },
  gageRr: {
    name: "Gage R&R",
    subtitle: "Measurement system analysis",
    question: "Is the gauge reliable?",
    group: "Measurement & Inspection",
  },
  sampleSize: {
    name: "Sample size",
    subtitle: "Estimating an average",
    question: "How many to measure?",
    group: "Measurement & Inspection",
  },
  pareto: {
    name: "Pareto",
    subtitle: "The vital few causes",
    question: "What matters most?",
    group: "Quality Tools",
  },
  histogram: {
    name: "Histogram",
    subtitle: "Shape and spread",
    question: "Where is the data?",
    group: "Quality Tools",
  },
  power: {
    name: "Power",
    subtitle: "Alpha, beta and power",
    question: "Could a test miss it?",
    group: "Quality Tools",
  },
  fmea: {
    name: "FMEA",
    subtitle: "Failure modes and effects",
    question: "Which risk comes first?",
    group: "Quality Tools",
  },
  fishbone: {
    name: "Fishbone",
    subtitle: "Ishikawa diagram",
    question: "What could cause it?",
    group: "Quality Tools",
  },
  hypothesisTest: {
    name: "Hypothesis test",
    subtitle: "Five t and z tests",
    question: "Is the difference real?",
    group: "Quality Tools",
  },
};

export function listGroupTools(group: ToolGroup): ToolId[] {
  return TOOL_IDS.filter((toolId) => TOOL_CATALOG[toolId].group === group);
}
