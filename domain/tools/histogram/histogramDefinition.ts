import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildHistogramReport } from "./buildHistogramReport";
import { calculateHistogram } from "./calculateHistogram";
import {
  describeHistogramDraft,
  formatHistogramDraft,
  parseHistogramDraft,
} from "./histogramDraft";
import { HISTOGRAM_FORMULA_PAGE } from "./histogramFormulas";
import { HISTOGRAM_SAMPLE_INPUTS } from "./histogramSample";
import {
  histogramDraftSchema,
  histogramInputsSchema,
  histogramOutputsSchema,
  type HistogramDraft,
  type HistogramInputs,
  type HistogramOutputs,
} from "./histogramSchemas";

export const histogramDefinition: ToolDefinition<
  HistogramDraft,
  HistogramInputs,
  HistogramOutputs
> = {
  id: "histogram",
  emptyDraft: {
    values: "",
    binCount: "",
    lowerSpecLimit: "",
    upperSpecLimit: "",
    unit: "",
  },
  sampleLabel: "Cover bolt torque",
  sampleInputs: HISTOGRAM_SAMPLE_INPUTS,
  formulaPage: HISTOGRAM_FORMULA_PAGE,
  parseDraft: parseHistogramDraft,
  formatDraft: formatHistogramDraft,
  describeDraft: describeHistogramDraft,
  calculateOutputs: calculateHistogram,
  buildReport: buildHistogramReport,
  validateDraft: createValidator(histogramDraftSchema),
  validatePayload: createPayloadValidator(
    histogramInputsSchema,
    histogramOutputsSchema,
  ),
};
