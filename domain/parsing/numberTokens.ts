import {
  applyDecimalMark,
  type DecimalMark,
} from "@/domain/formatting/decimalMark";

/**
 * Each reader returns the canonical text of `token` (decimal point, no
 * thousands marks, trailing zeros kept), or null when it is not a number.
 */
export type TokenReader = (token: string) => string | null;

const PLAIN_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const COMMA_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const POINT_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;
const SPACE_GROUPED_CELL =
  /(^|[\t;]) *([+-]?[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?) *(?=$|[\t;])/gm;
const NO_BREAK_GROUPED_CELL =
  /(^|[\t;]) *([+-]?[1-9]\d{0,2}(?:[\u00A0\u202F]\d{3})+(?:[.,]\d+)?)[ \u00A0]*(?=$|[\t;])/gm;

/** Unifies line endings and minus signs, and removes byte-order and direction marks. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/\u2212/g, "-")
    .replace(/[\uFEFF\u200B\u200E\u200F]/g, "");
}

export function hasSeveralLines(text: string): boolean {
  return /[\r\n]/.test(text.trim());
}

function joinGroupedCells(text: string, cellPattern: RegExp): string {
  return text.replace(
    cellPattern,
    (_, delimiter: string, number: string) =>
      delimiter + number.replace(/\s/g, ""),
  );
}

/** Rewrites each whole line or cell like "1 234,5" with no-break spaces as "1234,5". */
export function joinNoBreakGroups(text: string): string {
  return joinGroupedCells(text, NO_BREAK_GROUPED_CELL);
}

/** Rewrites each whole line or cell like "1 234,5" with ordinary spaces as "1234,5". */
export function joinSpaceGroups(text: string): string {
  return joinGroupedCells(text, SPACE_GROUPED_CELL);
}

/** True for a token like "1.234", whose point may be a decimal or a thousands mark. */
export function isPointGroupedInteger(token: string): boolean {
  return !token.includes(",") && POINT_GROUPED_NUMBER.test(token);
}

export function readPlainToken(token: string): string | null {
  return PLAIN_NUMBER.test(token) ? token : null;
}

export function readDecimalCommaToken(token: string): string | null {
  const ungrouped = POINT_GROUPED_NUMBER.test(token)
    ? token.replaceAll(".", "")
    : token;
  return readPlainToken(ungrouped.replace(",", "."));
}

export function readThousandsCommaToken(token: string): string | null {
  return COMMA_GROUPED_NUMBER.test(token)
    ? token.replaceAll(",", "")
    : readPlainToken(token);
}

/** Writes a canonical `token` with a digit on each side of `decimalMark`, because a bare comma reads as a separator. */
export function formatToken(token: string, decimalMark: DecimalMark): string {
  const paddedToken = token
    .replace(/^([+-]?)\./, (_, sign: string) => `${sign}0.`)
    .replace(/\.(?!\d)/, "");
  return applyDecimalMark(paddedToken, decimalMark);
}

export function removePercentSign(text: string): string {
  return text.replace(/%\s*$/, "");
}
