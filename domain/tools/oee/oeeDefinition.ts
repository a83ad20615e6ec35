import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildOeeReport } from "./buildOeeReport";
import { calculateOee } from "./calculateOee";
import { describeOeeDraft, formatOeeDraft, parseOeeDraft } from "./oeeDraft";
import { OEE_FORMULA_PAGE } from "./oeeFormulas";
import {
  oeeDraftSchema,
  oeeInputsSchema,
  oeeOutputsSchema,
  type OeeDraft,
  type OeeInputs,
  type OeeOutputs,
} from "./oeeSchemas";

export const oeeDefinition: ToolDefinition<OeeDraft, OeeInputs, OeeOutputs> = {
  id: "oee",
  emptyDraft: {
    plannedMinutes: "",
    downtimeMinutes: "",
    idealCycleTime: "",
    cycleTimeUnit: "minutes",
    totalCount: "",
    goodCount: "",
  },
  sampleLabel: "Press 4, late shift",
  sampleInputs: {
    plannedMinutes: 480,
    downtimeMinutes: 60,
    idealCycleTime: 0.5,
    cycleTimeUnit: "minutes",
    totalCount: 700,
    goodCount: 665,
  },
  formulaPage: OEE_FORMULA_PAGE,
  parseDraft: parseOeeDraft,
  formatDraft: formatOeeDraft,
  describeDraft: describeOeeDraft,
  calculateOutputs: calculateOee,
  buildReport: buildOeeReport,
  validateDraft: createValidator(oeeDraftSchema),
  validatePayload: createPayloadValidator(oeeInputsSchema, oeeOutputsSchema),
};
