import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildGageRrReport } from "./buildGageRrReport";
import { calculateGageRr } from "./calculateGageRr";
import {
  describeGageRrDraft,
  formatGageRrDraft,
  padGrids,
  parseGageRrDraft,
} from "./gageRrDraft";
import { GAGE_RR_FORMULA_PAGE } from "./gageRrFormulas";
import { GAGE_RR_SAMPLE_INPUTS } from "./gageRrSample";
import {
  gageRrDraftSchema,
  gageRrInputsSchema,
  gageRrOutputsSchema,
  type GageRrDraft,
  type GageRrInputs,
  type GageRrOutputs,
} from "./gageRrSchemas";

export const gageRrDefinition: ToolDefinition<
  GageRrDraft,
  GageRrInputs,
  GageRrOutputs
> = {
  id: "gageRr",
  emptyDraft: {
    partCount: 10,
    operatorCount: 3,
    trialCount: 3,
    grids: padGrids([]),
    tolerance: "",
    unit: "",
  },
  sampleLabel: "Calliper 12, shaft Ø20",
  sampleInputs: GAGE_RR_SAMPLE_INPUTS,
  formulaPage: GAGE_RR_FORMULA_PAGE,
  parseDraft: parseGageRrDraft,
  formatDraft: formatGageRrDraft,
  describeDraft: describeGageRrDraft,
  calculateOutputs: calculateGageRr,
  buildReport: buildGageRrReport,
  validateDraft: createValidator(gageRrDraftSchema),
  validatePayload: createPayloadValidator(
    gageRrInputsSchema,
    gageRrOutputsSchema,
  ),
};
