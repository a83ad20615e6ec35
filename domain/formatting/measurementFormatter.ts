import { countDataDecimals, countDecimalsForDigits } from "./dataDecimals";
import { formatDraftNumber } from "./draftText";
import type { NumberFormatter } from "./numberFormatter";

const MIN_SPREAD_DIGITS = 2;

/** Formats figures in the unit of a data set. */
export interface MeasurementFormatter {
  unit: string;
  /** A mean or control limit: at least the decimals of the data. */
  formatValue: (value: number) => string;
  /** A sigma, range or distance: also at least two significant digits. */
  formatSpread: (value: number) => string;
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
  const decimals = Math.max(formatter.decimals, dataDecimals);
  return {
    unit,
    formatValue: (value) => formatter.formatFixed(value, decimals),
    formatSpread: (value) =>
      formatter.formatFixed(
        value,
        Math.max(decimals, countDecimalsForDigits(value, MIN_SPREAD_DIGITS)),
      ),
    formatExact: (value) =>
      formatDraftNumber(value, formatter.decimalMark, dataDecimals),
    appendUnit: (text) => (unit === "" ? text : `${text}\u00A0${unit}`),
  };
}
