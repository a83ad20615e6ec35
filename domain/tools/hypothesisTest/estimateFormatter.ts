import { countDecimalsForDigits } from "@/domain/formatting/dataDecimals";
import {
  formatDraftNumber,
  formatDraftPercent,
} from "@/domain/formatting/draftText";
import { createMeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";

import type {
  HypothesisTestInputs,
  MeanSample,
  PairedValues,
} from "./hypothesisTestSchemas";

/** Formats figures on the scale of a test's estimate: the user's unit, percent or percentage points. */
export interface EstimateFormatter {
  formatEstimate: (value: number) => string;
  nullValueText: string;
}

function listEnteredValues(sample: MeanSample | PairedValues): number[] {
  if (sample.kind === "pairs") return sample.firstValues;
  return sample.kind === "values" ? sample.values : [sample.mean];
}

export function createEstimateFormatter(
  inputs: HypothesisTestInputs,
  standardError: number,
  formatter: NumberFormatter,
): EstimateFormatter {
  const { nullValue = 0 } = inputs;
  if (inputs.kind === "oneProportionZ" || inputs.kind === "twoProportionZ") {
    const suffix = inputs.kind === "oneProportionZ" ? "%" : "\u00A0points";
    const decimals = Math.max(
      formatter.decimals,
      countDecimalsForDigits(100 * standardError, 2),
    );
    return {
      formatEstimate: (value) =>
        formatter.formatFixed(100 * value, decimals) + suffix,
      nullValueText:
        formatDraftPercent(nullValue, formatter.decimalMark) + suffix,
    };
  }
  const values = listEnteredValues(
    inputs.kind === "welchT" ? inputs.firstSample : inputs.sample,
  );
  const { formatToResolve, appendUnit } = createMeasurementFormatter(
    formatter,
    values,
    inputs.unit,
  );
  return {
    formatEstimate: (value) =>
      appendUnit(formatToResolve(value, standardError)),
    nullValueText: appendUnit(
      formatDraftNumber(nullValue, formatter.decimalMark),
    ),
  };
}
