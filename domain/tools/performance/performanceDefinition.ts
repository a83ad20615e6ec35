import { capabilityDefinition } from "@/domain/tools/capability/capabilityDefinition";
import { parseCapabilityDraft } from "@/domain/tools/capability/capabilityDraft";

import { buildPerformanceReport } from "./buildPerformanceReport";
import { PERFORMANCE_FORMULA_PAGE } from "./performanceFormulas";
import { PERFORMANCE_SAMPLE_INPUTS } from "./performanceSample";

export const performanceDefinition: typeof capabilityDefinition = {
  ...capabilityDefinition,
  id: "performance",
  sampleLabel: "Spacer length, trial run",
  sampleInputs: PERFORMANCE_SAMPLE_INPUTS,
  formulaPage: PERFORMANCE_FORMULA_PAGE,
  parseDraft: (draft, decimalMark) =>
    parseCapabilityDraft(draft, decimalMark, "ppk"),
  buildReport: buildPerformanceReport,
};
