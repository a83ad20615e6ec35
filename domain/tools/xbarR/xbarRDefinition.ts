import { createMeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import { createBlankRows } from "@/domain/parsing/cellGrid";
import { buildControlReport } from "@/domain/report/buildControlReport";
import { createPayloadValidator, createValidator } from "@/domain/schemas";
import {
  buildSubgroupSeries,
  controlChartPairSchema,
  type ControlChartPair,
} from "@/domain/statistics/controlCharts";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";

import { calculateXbarR } from "./calculateXbarR";
import {
  describeXbarRDraft,
  formatXbarRDraft,
  parseXbarRDraft,
} from "./xbarRDraft";
import { XBAR_R_FORMULA_PAGE } from "./xbarRFormulas";
import { XBAR_R_SAMPLE_INPUTS } from "./xbarRSample";
import {
  xbarRDraftSchema,
  xbarRInputsSchema,
  type XbarRDraft,
  type XbarRInputs,
} from "./xbarRSchemas";

export const xbarRDefinition: ToolDefinition<
  XbarRDraft,
  XbarRInputs,
  ControlChartPair
> = {
  id: "xbarR",
  emptyDraft: { subgroupSize: 5, rows: createBlankRows(2), unit: "" },
  sampleLabel: "Fill weight, line 1",
  sampleInputs: XBAR_R_SAMPLE_INPUTS,
  formulaPage: XBAR_R_FORMULA_PAGE,
  parseDraft: parseXbarRDraft,
  formatDraft: formatXbarRDraft,
  describeDraft: describeXbarRDraft,
  calculateOutputs: calculateXbarR,
  buildReport: ({ subgroups, unit }, charts, formatter) =>
    buildControlReport(
      buildSubgroupSeries(subgroups),
      charts,
      createMeasurementFormatter(formatter, subgroups.flat(), unit),
    ),
  validateDraft: createValidator(xbarRDraftSchema),
  validatePayload: createPayloadValidator(
    xbarRInputsSchema,
    controlChartPairSchema,
  ),
};
