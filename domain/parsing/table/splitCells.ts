import { dsvFormat } from "d3-dsv";

import {
  joinNoBreakGroups,
  joinSpaceGroups,
  readDecimalCommaToken,
  readThousandsCommaToken,
} from "../numberTokens";

const STARTS_WITH_LETTER = /^(?:# )?\p{L}/u;
const FIRST_WORD_WITH_FRACTION = /^\S*[.,]\d/;
const MISSING_VALUE_MARKER = /^n\/?a$/i;

const QUOTED_CELL = /(^|[\t;,]) *("[^"]*") *(?=$|[\t;,])/gm;

export interface CellTable {
  headingRows: string[][];
  dataRows: string[][];
}

/** Puts each quoted cell on one line, and removes the spaces around it that would hide its quotes. */
export function normalizeQuotedCells(text: string): string {
  return text.replace(
    QUOTED_CELL,
    (_, delimiter: string, cell: string) =>
      delimiter + cell.replaceAll("\n", " "),
  );
}

/** Splits `text` into trimmed cells, honouring quotes. Rows without any content are skipped. */
export function splitCells(text: string, delimiter: string): string[][] {
  return dsvFormat(delimiter)
    .parseRows(text, (cells) => cells.map((cell) => cell.trim()))
    .filter((cells) => cells.some((cell) => cell !== ""));
}

/** A cell holds one value, so spaces between its digit groups are thousands marks. */
export function removeGroupSpaces(cell: string): string {
  return joinSpaceGroups(joinNoBreakGroups(cell));
}

/** True when `cell` is a number under either decimal mark. */
export function isNumericCell(cell: string): boolean {
  const token = removeGroupSpaces(cell);
  return (
    readDecimalCommaToken(token) !== null ||
    readThousandsCommaToken(token) !== null
  );
}

function isHeadingRow(cells: string[]): boolean {
  const filledCells = cells.filter((cell) => cell !== "");
  return (
    filledCells.some((cell) => STARTS_WITH_LETTER.test(cell)) &&
    !filledCells.some(
      (cell) => isNumericCell(cell) || MISSING_VALUE_MARKER.test(cell),
    ) &&
    !FIRST_WORD_WITH_FRACTION.test(filledCells[0])
  );
}

/** Returns the index of a header row that only labelled rows such as "Lot: 4471" precede, else 0. */
function findHeaderBelowMetadata(rows: string[][]): number {
  const countFilledCells = (cells: string[]): number =>
    cells.filter((cell) => cell !== "").length;
  const columnCount = rows.reduce(
    (count, cells) => Math.max(count, countFilledCells(cells)),
    0,
  );
  const index = rows.findIndex(
    (cells) =>
      !STARTS_WITH_LETTER.test(cells[0]) ||
      (countFilledCells(cells) === columnCount && !cells[0].endsWith(":")),
  );
  return index > 0 && isHeadingRow(rows[index]) ? index : 0;
}

export function separateHeadings(rows: string[][]): CellTable {
  const headerIndex = findHeaderBelowMetadata(rows);
  const firstDataIndex = rows.findIndex(
    (cells, index) => index >= headerIndex && !isHeadingRow(cells),
  );
  const headingCount = firstDataIndex === -1 ? rows.length : firstDataIndex;
  return {
    headingRows: rows.slice(0, headingCount),
    dataRows: rows.slice(headingCount),
  };
}

/** Returns the first of `delimiters` that splits off a number in a data line of `text`, or null. */
export function findDelimiter(
  text: string,
  delimiters: string[],
): string | null {
  return (
    delimiters.find(
      (delimiter) =>
        text.includes(delimiter) &&
        separateHeadings(splitCells(text, delimiter)).dataRows.some(
          (cells) => cells.length > 1 && cells.some(isNumericCell),
        ),
    ) ?? null
  );
}
