import { calculateStandardDeviation } from "@/domain/statistics/descriptive";

import { countDataDecimals, countDecimalsForDigits } from "./dataDecimals";
import { formatDraftNumber } from "./draftText";
import type { NumberFormatter } from "./numberFormatter";

const MIN_SPREAD_DIGITS = 2;
const MIN_SIGMA_DIGITS = 3;

/** Formats figures in the unit of a data set. */
export interface MeasurementFormatter {
  dataDecimals: number;
  /** A mean or control limit: at least the decimals of the data, and enough to resolve its spread. */
  formatValue: (value: number) => string;
  /** A distance in a sentence: also at least two significant digits. */
  formatSpread: (value: number) => string;
  /** A position with enough decimals to tell it from one that is `distance` away. */
  formatToResolve: (value: number, distance: number) => string;
  /** A sigma that a reader may calculate with: three significant digits, and the unit. */
  formatSigma: (value: number) => string;
  /** A number that the user entered, such as a limit: never rounded. */
  formatExact: (value: number) => string;
  appendUnit: (text: string) => string;
}

export function createMeasurementFormatter(
  formatter: NumberFormatter,
  values: number[],
  unit: string,
): MeasurementFormatter {
  const dataDecimals = countDataDecimals(values);
  const spread = values.length > 1 ? calculateStandardDeviation(values) : 0;
  const decimals = Math.max(
    formatter.decimals,
    dataDecimals,
    countDecimalsForDigits(spread, MIN_SPREAD_DIGITS),
  );
  const formatToResolve = (
    value: number,
    distance: number,
    digitCount = MIN_SPREAD_DIGITS,
  ): string =>
    formatter.formatFixed(
      value,
      Math.max(decimals, countDecimalsForDigits(distance, digitCount)),
    );
  const appendUnit = (text: string): string =>
    unit === "" ? text : `${text}\u00A0${unit}`;
  return {
    dataDecimals,
    formatValue: (value) => formatter.formatFixed(value, decimals),
    formatSpread: (value) => formatToResolve(value, value),
    formatToResolve,
    formatSigma: (value) =>
      appendUnit(formatToResolve(value, value, MIN_SIGMA_DIGITS)),
    formatExact: (value) =>
      formatDraftNumber(value, formatter.decimalMark, dataDecimals),
    appendUnit,
  };
}
