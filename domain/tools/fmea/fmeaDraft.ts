import { formatNumberedItems, joinWithAnd } from "@/domain/formatting/phrases";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import type { ParseResult } from "@/domain/parsing/draftReader";
import type { InputDescription } from "@/domain/report/formatShareText";

import type { Ratings } from "./calculateFmea";
import type { FmeaDraft, FmeaDraftRow, FmeaInputs } from "./fmeaSchemas";
import { RATING_NAMES } from "./ratingScales";

export const BLANK_FMEA_ROW: FmeaDraftRow = {
  mode: "",
  effect: "",
  cause: "",
  severity: null,
  occurrence: null,
  detection: null,
};
export const EMPTY_FMEA_DRAFT: FmeaDraft = { rows: [BLANK_FMEA_ROW] };

export function isFullyRated(row: FmeaDraftRow): row is FmeaDraftRow & Ratings {
  return RATING_NAMES.every((name) => row[name] !== null);
}

export function isBlankFmeaRow(row: FmeaDraftRow): boolean {
  return (
    RATING_NAMES.every((name) => row[name] === null) &&
    (row.mode + row.effect + row.cause).trim() === ""
  );
}

/** A blank row has no error; it is skipped. */
export function findRowError(row: FmeaDraftRow): string | undefined {
  if (isBlankFmeaRow(row)) return undefined;
  if (row.mode.trim() === "") return "Name the failure mode.";
  if (
    Math.max(row.mode.length, row.effect.length, row.cause.length) >
    MAX_TEXT_LENGTH
  )
    return `Shorten each text to ${MAX_TEXT_LENGTH} characters.`;
  return isFullyRated(row)
    ? undefined
    : `Rate its ${joinWithAnd(RATING_NAMES.filter((name) => row[name] === null))}.`;
}

export function parseFmeaDraft(draft: FmeaDraft): ParseResult<FmeaInputs> {
  const invalidNumbers = draft.rows.flatMap((row, index) =>
    findRowError(row) ? [index + 1] : [],
  );
  if (invalidNumbers.length > 0)
    return {
      status: "invalid",
      errors: {
        rows: `Finish ${formatNumberedItems("failure mode", invalidNumbers)}.`,
      },
    };
  const rows = draft.rows.filter(isFullyRated).map((row) => ({
    ...row,
    mode: row.mode.trim(),
    effect: row.effect.trim(),
    cause: row.cause.trim(),
  }));
  if (rows.length === 0)
    return {
      status: "invalid",
      errors: { rows: "Enter at least one failure mode." },
    };
  return { status: "ok", inputs: { rows } };
}

export function formatFmeaDraft({ rows }: FmeaInputs): FmeaDraft {
  return { rows };
}

/** The report's ranking already lists each row in full. */
export function describeFmeaDraft({ rows }: FmeaDraft): InputDescription[] {
  return [{ label: "Failure modes", value: `${rows.length}, listed above` }];
}
