import { createBlankRows } from "@/domain/parsing/cellGrid";
import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildParetoReport } from "./buildParetoReport";
import { calculatePareto } from "./calculatePareto";
import {
  describeParetoDraft,
  formatParetoDraft,
  parseParetoDraft,
} from "./paretoDraft";
import { PARETO_FORMULA_PAGE } from "./paretoFormulas";
import {
  paretoDraftSchema,
  paretoInputsSchema,
  paretoOutputsSchema,
  type ParetoDraft,
  type ParetoInputs,
  type ParetoOutputs,
} from "./paretoSchemas";

export const paretoDefinition: ToolDefinition<
  ParetoDraft,
  ParetoInputs,
  ParetoOutputs
> = {
  id: "pareto",
  emptyDraft: { rows: createBlankRows(3) },
  sampleLabel: "Paint shop rejects",
  sampleInputs: {
    rows: [
      { category: "Runs", count: 41 },
      { category: "Dust in the coat", count: 96 },
      { category: "Scratches", count: 58 },
      { category: "Orange peel", count: 17 },
      { category: "Thin coat", count: 11 },
      { category: "Wrong shade", count: 7 },
      { category: "Dents", count: 4 },
    ],
  },
  formulaPage: PARETO_FORMULA_PAGE,
  parseDraft: parseParetoDraft,
  formatDraft: formatParetoDraft,
  describeDraft: describeParetoDraft,
  calculateOutputs: calculatePareto,
  buildReport: buildParetoReport,
  validateDraft: createValidator(paretoDraftSchema),
  validatePayload: createPayloadValidator(
    paretoInputsSchema,
    paretoOutputsSchema,
  ),
};
