import { roundHalfUp } from "@/domain/statistics/rounding";

import { countDecimalsForDigits } from "./dataDecimals";
import { applyDecimalMark, type DecimalMark } from "./decimalMark";

export const NOT_AVAILABLE = "n/a";
const MIN_P_VALUE_DECIMALS = 3;

export interface NumberFormatter {
  decimalMark: DecimalMark;
  /** The user's decimal-places setting. */
  decimals: number;
  formatFixed: (value: number, decimals: number) => string;
  /** An index or test statistic, at the user's decimals. */
  formatStatistic: (value: number | null) => string;
  /** `percent` is on the scale 0 to 100. */
  formatPercent: (percent: number | null) => string;
  /** A whole percentage for a sentence. It is never rounded to 0% or 100%. */
  formatWholePercent: (percent: number) => string;
  /** Groups thousands; `decimals` defaults to 0. */
  formatCount: (value: number, decimals?: number) => string;
  formatSignificant: (value: number, digitCount: number) => string;
  /** Includes the symbol and relation: "p = 0.547", "p < 0.001". */
  formatPValue: (pValue: number) => string;
}

export function createNumberFormatter(
  decimalMark: DecimalMark,
  decimals: number,
): NumberFormatter {
  // A no-break space cannot be mistaken for a decimal mark in any comma locale.
  const thousandsMark = decimalMark === "." ? "," : "\u00A0";

  function formatFixed(value: number, decimalCount: number): string {
    return applyDecimalMark(
      roundHalfUp(value, decimalCount).toFixed(decimalCount),
      decimalMark,
    );
  }

  function formatStatistic(value: number | null): string {
    return value === null ? NOT_AVAILABLE : formatFixed(value, decimals);
  }

  function formatPercent(percent: number | null): string {
    return percent === null ? NOT_AVAILABLE : `${formatStatistic(percent)}%`;
  }

  function formatWholePercent(percent: number): string {
    if (percent > 0 && percent < 1) return "<1%";
    return percent > 99 && percent < 100
      ? ">99%"
      : `${formatFixed(percent, 0)}%`;
  }

  function formatCount(value: number, decimalCount = 0): string {
    return formatFixed(value, decimalCount).replace(/\d+/, (integerDigits) =>
      integerDigits.replace(/\B(?=(\d{3})+$)/g, thousandsMark),
    );
  }

  function formatSignificant(value: number, digitCount: number): string {
    const rounded = Number(value.toPrecision(digitCount));
    return formatCount(rounded, countDecimalsForDigits(rounded, digitCount));
  }

  function formatPValue(pValue: number): string {
    const decimalCount = Math.max(decimals, MIN_P_VALUE_DECIMALS);
    const threshold = 1 / 10 ** decimalCount;
    return pValue < threshold
      ? `p < ${formatFixed(threshold, decimalCount)}`
      : `p = ${formatFixed(pValue, decimalCount)}`;
  }

  return {
    decimalMark,
    decimals,
    formatFixed,
    formatStatistic,
    formatPercent,
    formatWholePercent,
    formatCount,
    formatSignificant,
    formatPValue,
  };
}
