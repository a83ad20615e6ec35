import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildSampleSizeReport } from "./buildSampleSizeReport";
import { calculateSampleSize } from "./calculateSampleSize";
import {
  describeSampleSizeDraft,
  formatSampleSizeDraft,
  parseSampleSizeDraft,
} from "./sampleSizeDraft";
import { SAMPLE_SIZE_FORMULA_PAGE } from "./sampleSizeFormulas";
import {
  sampleSizeDraftSchema,
  sampleSizeInputsSchema,
  sampleSizeOutputsSchema,
  type SampleSizeDraft,
  type SampleSizeInputs,
  type SampleSizeOutputs,
} from "./sampleSizeSchemas";

export const sampleSizeDefinition: ToolDefinition<
  SampleSizeDraft,
  SampleSizeInputs,
  SampleSizeOutputs
> = {
  id: "sampleSize",
  emptyDraft: {
    standardDeviation: "",
    marginOfError: "",
    confidencePercent: "95",
    unit: "",
  },
  sampleLabel: "Coating thickness",
  sampleInputs: {
    standardDeviation: 2,
    marginOfError: 0.5,
    confidenceLevel: 0.95,
    unit: "µm",
  },
  formulaPage: SAMPLE_SIZE_FORMULA_PAGE,
  parseDraft: parseSampleSizeDraft,
  formatDraft: formatSampleSizeDraft,
  describeDraft: describeSampleSizeDraft,
  calculateOutputs: calculateSampleSize,
  buildReport: buildSampleSizeReport,
  validateDraft: createValidator(sampleSizeDraftSchema),
  validatePayload: createPayloadValidator(
    sampleSizeInputsSchema,
    sampleSizeOutputsSchema,
  ),
};
