import { createPayloadValidator, createValidator } from "@/domain/schemas";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { buildHypothesisTestReport } from "./buildHypothesisTestReport";
import { calculateHypothesisTest } from "./calculateHypothesisTest";
import {
  describeHypothesisTestDraft,
  EMPTY_HYPOTHESIS_TEST_DRAFT,
  formatHypothesisTestDraft,
} from "./hypothesisTestDraft";
import { HYPOTHESIS_TEST_FORMULA_PAGE } from "./hypothesisTestFormulas";
import {
  hypothesisTestDraftSchema,
  hypothesisTestInputsSchema,
  hypothesisTestOutputsSchema,
  type HypothesisTestDraft,
  type HypothesisTestInputs,
  type HypothesisTestOutputs,
} from "./hypothesisTestSchemas";
import { parseHypothesisTestDraft } from "./parseHypothesisTestDraft";

export const hypothesisTestDefinition: ToolDefinition<
  HypothesisTestDraft,
  HypothesisTestInputs,
  HypothesisTestOutputs
> = {
  id: "hypothesisTest",
  emptyDraft: EMPTY_HYPOTHESIS_TEST_DRAFT,
  sampleLabel: "New glue against old",
  sampleInputs: {
    kind: "welchT",
    alternative: "twoSided",
    alpha: 0.05,
    nullValue: 0,
    firstSample: {
      kind: "values",
      values: [52.1, 55.4, 49.8, 57.2, 53.6, 51.9, 56.3, 54.8, 50.7, 55.1],
    },
    secondSample: {
      kind: "values",
      values: [50.2, 48.7, 53.1, 51.4, 47.9, 52.6, 49.5, 54.0, 50.8, 48.3],
    },
    unit: "N",
  },
  formulaPage: HYPOTHESIS_TEST_FORMULA_PAGE,
  parseDraft: parseHypothesisTestDraft,
  formatDraft: formatHypothesisTestDraft,
  describeDraft: describeHypothesisTestDraft,
  calculateOutputs: calculateHypothesisTest,
  buildReport: buildHypothesisTestReport,
  validateDraft: createValidator(hypothesisTestDraftSchema),
  validatePayload: createPayloadValidator(
    hypothesisTestInputsSchema,
    hypothesisTestOutputsSchema,
  ),
};
