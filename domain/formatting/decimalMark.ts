export type DecimalMark = "." | ",";

/** Rewrites `canonicalText`, a number with a decimal point, with `decimalMark`. */
export function applyDecimalMark(
  canonicalText: string,
  decimalMark: DecimalMark,
): string {
  return canonicalText.replace(".", decimalMark);
}
