import { splitIntoChunks } from "@/domain/arrays";
import { removeRoundingNoise } from "@/domain/statistics/rounding";

import { countDataDecimals } from "./dataDecimals";
import { applyDecimalMark, type DecimalMark } from "./decimalMark";

/** Two spaces, because one space between three-digit values reads as a thousands mark. */
const VALUE_SEPARATOR = "  ";

/** Formats `value` so that it parses back exactly, zero-padded to `paddedDecimals`. Null is blank. */
export function formatDraftNumber(
  value: number | null,
  decimalMark: DecimalMark,
  paddedDecimals = 0,
): string {
  if (value === null) return "";
  const paddedText = value.toFixed(paddedDecimals);
  return applyDecimalMark(
    Number(paddedText) === value ? paddedText : String(value),
    decimalMark,
  );
}

export function joinTokenRows(rows: string[][]): string {
  return rows.map((tokens) => tokens.join(VALUE_SEPARATOR)).join("\n");
}

/** Formats `values` so that `parseNumberList` returns them exactly. */
export function formatDraftList(
  values: number[],
  decimalMark: DecimalMark,
  valuesPerLine = 5,
): string {
  const decimals = countDataDecimals(values);
  const tokens = values.map((value) =>
    formatDraftNumber(value, decimalMark, decimals),
  );
  return joinTokenRows(splitIntoChunks(tokens, valuesPerLine));
}

export function formatDraftGrid(
  rows: number[][],
  decimalMark: DecimalMark,
): string[][] {
  const decimals = countDataDecimals(rows.flat());
  return rows.map((row) =>
    row.map((value) => formatDraftNumber(value, decimalMark, decimals)),
  );
}

/** Formats `fraction` as a percentage without the sign: 0.025 is "2.5". */
export function formatDraftPercent(
  fraction: number,
  decimalMark: DecimalMark,
): string {
  return formatDraftNumber(removeRoundingNoise(100 * fraction), decimalMark);
}
