import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { describeAqlDraft, formatAqlDraft, parseAqlDraft } from "./aqlDraft";
import { AQL_FORMULA_PAGE } from "./aqlFormulas";
import {
  aqlDraftSchema,
  aqlInputsSchema,
  aqlOutputsSchema,
  type AqlDraft,
  type AqlInputs,
  type AqlOutputs,
} from "./aqlSchemas";
import { buildAqlReport } from "./buildAqlReport";
import { calculateAql } from "./calculateAql";

export const aqlDefinition: ToolDefinition<AqlDraft, AqlInputs, AqlOutputs> = {
  id: "aql",
  emptyDraft: {
    lotSize: "",
    inspectionLevel: "II",
    aql: "1.0",
    severity: "normal",
    defectCount: "",
  },
  sampleLabel: "Lot 4472, M6 bolts",
  sampleInputs: {
    lotSize: 500,
    inspectionLevel: "II",
    aql: "1.0",
    severity: "normal",
    defectCount: 2,
  },
  formulaPage: AQL_FORMULA_PAGE,
  parseDraft: parseAqlDraft,
  formatDraft: formatAqlDraft,
  describeDraft: describeAqlDraft,
  calculateOutputs: calculateAql,
  buildReport: buildAqlReport,
  validateDraft: createValidator(aqlDraftSchema),
  validatePayload: createPayloadValidator(aqlInputsSchema, aqlOutputsSchema),
};
