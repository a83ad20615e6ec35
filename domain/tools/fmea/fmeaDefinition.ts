import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildFmeaReport } from "./buildFmeaReport";
import { calculateFmea } from "./calculateFmea";
import {
  describeFmeaDraft,
  EMPTY_FMEA_DRAFT,
  formatFmeaDraft,
  parseFmeaDraft,
} from "./fmeaDraft";
import { FMEA_FORMULA_PAGE } from "./fmeaFormulas";
import { FMEA_SAMPLE_INPUTS } from "./fmeaSample";
import {
  fmeaDraftSchema,
  fmeaInputsSchema,
  fmeaOutputsSchema,
  type FmeaDraft,
  type FmeaInputs,
  type FmeaOutputs,
} from "./fmeaSchemas";

export const fmeaDefinition: ToolDefinition<
  FmeaDraft,
  FmeaInputs,
  FmeaOutputs
> = {
  id: "fmea",
  emptyDraft: EMPTY_FMEA_DRAFT,
  sampleLabel: "Pump assembly",
  sampleInputs: FMEA_SAMPLE_INPUTS,
  formulaPage: FMEA_FORMULA_PAGE,
  parseDraft: parseFmeaDraft,
  formatDraft: formatFmeaDraft,
  describeDraft: describeFmeaDraft,
  calculateOutputs: calculateFmea,
  buildReport: buildFmeaReport,
  validateDraft: createValidator(fmeaDraftSchema),
  validatePayload: createPayloadValidator(fmeaInputsSchema, fmeaOutputsSchema),
};
