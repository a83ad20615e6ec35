import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildSigmaLevelReport } from "./buildSigmaLevelReport";
import { calculateSigmaLevel } from "./calculateSigmaLevel";
import {
  describeSigmaLevelDraft,
  EMPTY_SIGMA_LEVEL_DRAFT,
  formatSigmaLevelDraft,
  parseSigmaLevelDraft,
} from "./sigmaLevelDraft";
import { SIGMA_LEVEL_FORMULA_PAGE } from "./sigmaLevelFormulas";
import {
  sigmaLevelDraftSchema,
  sigmaLevelInputsSchema,
  sigmaLevelOutputsSchema,
  type SigmaLevelDraft,
  type SigmaLevelInputs,
  type SigmaLevelOutputs,
} from "./sigmaLevelSchemas";

export const sigmaLevelDefinition: ToolDefinition<
  SigmaLevelDraft,
  SigmaLevelInputs,
  SigmaLevelOutputs
> = {
  id: "sigmaLevel",
  emptyDraft: EMPTY_SIGMA_LEVEL_DRAFT,
  sampleLabel: "Solder joints",
  sampleInputs: {
    kind: "counts",
    defectCount: 31,
    unitCount: 500,
    opportunitiesPerUnit: 10,
    hasSigmaShift: true,
  },
  formulaPage: SIGMA_LEVEL_FORMULA_PAGE,
  parseDraft: parseSigmaLevelDraft,
  formatDraft: formatSigmaLevelDraft,
  describeDraft: describeSigmaLevelDraft,
  calculateOutputs: calculateSigmaLevel,
  buildReport: buildSigmaLevelReport,
  validateDraft: createValidator(sigmaLevelDraftSchema),
  validatePayload: createPayloadValidator(
    sigmaLevelInputsSchema,
    sigmaLevelOutputsSchema,
  ),
};
