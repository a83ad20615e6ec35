import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildPowerReport } from "./buildPowerReport";
import { calculatePower } from "./calculatePower";
import {
  describePowerDraft,
  EMPTY_POWER_DRAFT,
  formatPowerDraft,
  parsePowerDraft,
} from "./powerDraft";
import { POWER_FORMULA_PAGE } from "./powerFormulas";
import {
  powerDraftSchema,
  powerInputsSchema,
  powerOutputsSchema,
  type PowerDraft,
  type PowerInputs,
  type PowerOutputs,
} from "./powerSchemas";

export const powerDefinition: ToolDefinition<
  PowerDraft,
  PowerInputs,
  PowerOutputs
> = {
  id: "power",
  emptyDraft: EMPTY_POWER_DRAFT,
  sampleLabel: "Pull strength trial",
  sampleInputs: {
    kind: "solveSampleSize",
    meanDifference: 5,
    standardDeviation: 8,
    alpha: 0.05,
    power: 0.8,
    unit: "N",
  },
  formulaPage: POWER_FORMULA_PAGE,
  parseDraft: parsePowerDraft,
  formatDraft: formatPowerDraft,
  describeDraft: describePowerDraft,
  calculateOutputs: calculatePower,
  buildReport: buildPowerReport,
  validateDraft: createValidator(powerDraftSchema),
  validatePayload: createPayloadValidator(
    powerInputsSchema,
    powerOutputsSchema,
  ),
};
