import { createMeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import { buildControlReport } from "@/domain/report/buildControlReport";
import { createPayloadValidator, createValidator } from "@/domain/schemas";
import {
  buildIndividualsSeries,
  controlChartPairSchema,
  type ControlChartPair,
} from "@/domain/statistics/controlCharts";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { calculateImr } from "./calculateImr";
import { describeImrDraft, formatImrDraft, parseImrDraft } from "./imrDraft";
import { IMR_FORMULA_PAGE } from "./imrFormulas";
import {
  imrDraftSchema,
  imrInputsSchema,
  type ImrDraft,
  type ImrInputs,
} from "./imrSchemas";

export const imrDefinition: ToolDefinition<
  ImrDraft,
  ImrInputs,
  ControlChartPair
> = {
  id: "imr",
  emptyDraft: { values: "", unit: "" },
  sampleLabel: "Plating bath temperature",
  sampleInputs: {
    values: [
      55.1, 54.8, 55.3, 55, 54.6, 55.2, 54.9, 55.4, 55.1, 54.7, 55, 55.3, 54.8,
      55.2, 54.9, 55.5, 56.8, 55.6, 55, 54.7, 55.2, 54.9, 55.3, 54.8, 55.1,
    ],
    unit: "°C",
  },
  formulaPage: IMR_FORMULA_PAGE,
  parseDraft: parseImrDraft,
  formatDraft: formatImrDraft,
  describeDraft: describeImrDraft,
  calculateOutputs: calculateImr,
  buildReport: ({ values, unit }, charts, formatter) =>
    buildControlReport(
      buildIndividualsSeries(values),
      charts,
      createMeasurementFormatter(formatter, values, unit),
    ),
  validateDraft: createValidator(imrDraftSchema),
  validatePayload: createPayloadValidator(
    imrInputsSchema,
    controlChartPairSchema,
  ),
};
