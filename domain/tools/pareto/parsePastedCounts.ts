import { listIndices } from "@/domain/arrays";
import { MAX_PASTE_LENGTH } from "@/domain/limits";
import type { FieldResult } from "@/domain/parsing/fieldResult";
import { normalizeText } from "@/domain/parsing/numberTokens";
import { TEXT_TOO_LONG_MESSAGE } from "@/domain/parsing/parseListField";
import {
  findDelimiter,
  isNumericCell,
  separateHeadings,
  splitCells,
} from "@/domain/parsing/table/splitCells";
import { calculateSum } from "@/domain/statistics/descriptive";

import { MAX_PARETO_ROW_COUNT } from "./paretoSchemas";

const TOTAL_WORD =
  /^(?:(?:grand |sub)?totals?|sum|summe|somme|gesamt\w*)\b[.:]?/i;
const MAX_LINE_LENGTH = 1000;
/** "Dent 12, Burr 7" holds two counts. */
const SEVERAL_COUNTS = / \d+[,;] +\D+ \d+/;
/** "Line 1,200" is the category "Line" with 1,200, or "Line 1" with 200. */
const AMBIGUOUS_LINE = /^[^,\n]* \d{1,3}(?:[, ]\d{3})+ *$/m;

export interface PastedCounts {
  rows: string[][];
  omittedRows: string[][];
}

function splitOnLastSpace(line: string): string[] {
  const index = line.lastIndexOf(" ");
  const lastWord = line.slice(index + 1);
  return index > 0 && isNumericCell(lastWord)
    ? [line.slice(0, index).trim().replace(/:$/, ""), lastWord]
    : [line];
}

function sumColumn(rows: string[][], columnIndex: number): number {
  return calculateSum(
    rows.map((cells) => Number(cells[columnIndex]?.replace(/\D/g, ""))),
  );
}

/** A longer name, such as "Total runout", may be a category; it counts only when its row sums the others. */
function isTotalRow(row: string[], rows: string[][]): boolean {
  const name = row.find((cell) => TOTAL_WORD.test(cell));
  if (name === undefined) return false;
  if (name.replace(TOTAL_WORD, "") === "") return true;
  return (
    row === rows.at(-1) &&
    row.some(
      (cell, index) =>
        isNumericCell(cell) &&
        sumColumn(rows, index) === 2 * sumColumn([row], index),
    )
  );
}

/** Returns the indices of the category and count columns, or null unless there is exactly one of each. */
function findColumns(rows: string[][]): [number, number] | null {
  const getColumn = (index: number): string[] =>
    rows.map((cells) => cells[index] ?? "");
  const columnCount = Math.max(...rows.map((cells) => cells.length));
  const indices = listIndices(columnCount).filter((index) =>
    getColumn(index).some((cell) => cell !== "" && !cell.endsWith("%")),
  );
  if (
    indices.length === 3 &&
    getColumn(indices[0]).every((cell, index) => cell === String(index + 1))
  )
    indices.shift();
  if (indices.length !== 2) return null;
  const [first, second] = indices;
  return getColumn(second).some(isNumericCell)
    ? [first, second]
    : [second, first];
}

/** Splits pasted text into category and count cells, leaving out headings and a total row. */
export function parsePastedCounts(
  pastedText: string,
): FieldResult<PastedCounts> {
  if (pastedText.length > MAX_PASTE_LENGTH)
    return { status: "invalid", message: TEXT_TOO_LONG_MESSAGE };
  const text = normalizeText(pastedText);
  if (
    text
      .split("\n")
      .some(
        (line) => line.length > MAX_LINE_LENGTH || SEVERAL_COUNTS.test(line),
      )
  ) {
    return {
      status: "invalid",
      message: "Put each category and its count on a line of its own.",
    };
  }
  const unambiguousText = text
    .split("\n")
    .filter((line) => !AMBIGUOUS_LINE.test(line))
    .join("\n");
  const delimiter =
    findDelimiter(text, ["\t", ";"]) ?? findDelimiter(unambiguousText, [","]);
  const ambiguousLine = delimiter === null && text.match(AMBIGUOUS_LINE);
  if (ambiguousLine) {
    return {
      status: "invalid",
      message: `It is not clear where the count starts in “${ambiguousLine[0].slice(-40)}”. Put a semicolon before each count.`,
    };
  }

  const cells =
    delimiter === null
      ? splitCells(text, "\t").map(([line]) => splitOnLastSpace(line))
      : splitCells(text, delimiter);
  const { headingRows, dataRows } = separateHeadings(cells);
  const totalRows = dataRows.filter((row) => isTotalRow(row, dataRows));
  const rows = dataRows.filter((row) => !totalRows.includes(row));
  if (rows.length > MAX_PARETO_ROW_COUNT) {
    return {
      status: "invalid",
      message: `There are ${rows.length} rows, and the limit is ${MAX_PARETO_ROW_COUNT}.`,
    };
  }
  const columns = rows.length > 0 && findColumns(rows);
  if (!columns)
    return {
      status: "invalid",
      message: "Copy just two columns: the categories and their counts.",
    };
  return {
    status: "ok",
    value: {
      rows: rows.map((row) => columns.map((index) => row[index] ?? "")),
      omittedRows: [...headingRows, ...totalRows],
    },
  };
}
