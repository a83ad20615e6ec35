import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { MAX_TEXT_LENGTH } from "@/domain/limits";
import {
  describeInvalidCells,
  isBlankRow,
  type InvalidCell,
} from "@/domain/parsing/cellGrid";
import type { ParseResult } from "@/domain/parsing/draftReader";
import { parseCountField } from "@/domain/parsing/parseNumberField";
import type { InputDescription } from "@/domain/report/formatShareText";

import type { ParetoDraft, ParetoInputs, ParetoRow } from "./paretoSchemas";

/** Parses each row that is not blank. */
export function parseParetoRows(
  draft: ParetoDraft,
  decimalMark: DecimalMark,
): { rows: ParetoRow[]; invalidCells: InvalidCell[] } {
  const rows: ParetoRow[] = [];
  const invalidCells: InvalidCell[] = [];
  draft.rows.forEach((cells, rowIndex) => {
    if (isBlankRow(cells)) return;
    const [category = "", countText = ""] = cells.map((cell) => cell.trim());
    if (category === "" || category.length > MAX_TEXT_LENGTH) {
      invalidCells.push({
        rowIndex,
        columnIndex: 0,
        message: `enter a name of up to ${MAX_TEXT_LENGTH} characters.`,
      });
    }
    const count = parseCountField(countText, decimalMark);
    if (count.status === "ok") rows.push({ category, count: count.value });
    else
      invalidCells.push({
        rowIndex,
        columnIndex: 1,
        message: countText === "" ? "enter a count." : count.message,
      });
  });
  return { rows, invalidCells };
}

export function parseParetoDraft(
  draft: ParetoDraft,
  decimalMark: DecimalMark,
): ParseResult<ParetoInputs> {
  const { rows, invalidCells } = parseParetoRows(draft, decimalMark);
  if (invalidCells.length > 0) {
    return {
      status: "invalid",
      errors: {
        rows: describeInvalidCells(
          invalidCells,
          ({ rowIndex }) => `Row ${rowIndex + 1}`,
        ),
      },
    };
  }
  if (rows.every(({ count }) => count === 0)) {
    return {
      status: "invalid",
      errors: { rows: "Enter at least one category with a count above 0." },
    };
  }
  return { status: "ok", inputs: { rows } };
}

export function formatParetoDraft({ rows }: ParetoInputs): ParetoDraft {
  return { rows: rows.map(({ category, count }) => [category, String(count)]) };
}

export function describeParetoDraft({ rows }: ParetoDraft): InputDescription[] {
  return rows.map(([label, value]) => ({ label, value }));
}
