import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { joinTokenRows } from "@/domain/formatting/draftText";

import { formatToken } from "../numberTokens";
import { parseNumberList } from "../parseNumberList";
import type { TableCell } from "./pastedTable";

/** Writes a number with `decimalMark`. Any other cell stays as pasted, so that its field reports it. */
function formatCell(
  { text, token }: TableCell,
  decimalMark: DecimalMark,
): string {
  return token === null ? text : formatToken(token, decimalMark);
}

function formatListCell(cell: TableCell, decimalMark: DecimalMark): string {
  const { text, token } = cell;
  // Without brackets, a list would skip an empty cell and split a cell of two numbers.
  const needsBrackets =
    token === null &&
    parseNumberList({ text, decimalMark }).status !== "invalid";
  return needsBrackets ? `[${text || "empty"}]` : formatCell(cell, decimalMark);
}

export function formatCellsAsList(
  rows: TableCell[][],
  decimalMark: DecimalMark,
): string {
  return joinTokenRows(
    rows.map((cells) => cells.map((cell) => formatListCell(cell, decimalMark))),
  );
}

export function formatCellsAsGrid(
  rows: TableCell[][],
  decimalMark: DecimalMark,
): string[][] {
  return rows.map((cells) =>
    cells.map((cell) => formatCell(cell, decimalMark)),
  );
}
