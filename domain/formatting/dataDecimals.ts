import { findExtent } from "@/domain/statistics/descriptive";

const MAX_RANGE_DIGITS = 6;

/** Returns the decimals that show `value` with `digitCount` significant digits. */
export function countDecimalsForDigits(
  value: number,
  digitCount: number,
): number {
  if (value === 0) return 0;
  return Math.max(
    0,
    digitCount -
      1 -
      Math.floor(Math.log10(Math.abs(Number(value.toPrecision(digitCount))))),
  );
}

/**
 * Returns the decimals that `values` were recorded with. Unrounded spreadsheet
 * results are capped at six significant digits of their range.
 */
export function countDataDecimals(values: number[]): number {
  const { minimum, maximum } = findExtent(values);
  const span = minimum === maximum ? maximum : maximum - minimum;
  const maxDecimals = countDecimalsForDigits(span, MAX_RANGE_DIGITS);
  let decimals = 0;
  let factor = 1;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    while (
      decimals < maxDecimals &&
      Math.round(value * factor) / factor !== value
    ) {
      decimals += 1;
      factor *= 10;
    }
  }
  return decimals;
}
