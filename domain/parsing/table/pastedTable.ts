import { listIndices } from "@/domain/arrays";

import { IDENTIFIER_HEADER, SUMMARY_NAME } from "./sheetLabels";

export interface TableCell {
  text: string;
  /** The canonical text of the cell's number, or null when it is not one. */
  token: string | null;
}

const EMPTY_CELL: TableCell = { text: "", token: null };

export interface PastedTable {
  headingRows: string[][];
  /** One for each column; blank where the column has no header. */
  headers: string[];
  /** A row is shorter than `headers` when its line ended early. */
  rows: TableCell[][];
}

/** The ascending indices of the rows and columns that hold readings. */
export interface TableSelection {
  rowIndices: number[];
  columnIndices: number[];
}

export function getCell(
  { rows }: PastedTable,
  rowIndex: number,
  columnIndex: number,
): TableCell {
  return rows[rowIndex][columnIndex] ?? EMPTY_CELL;
}

function isRowNumberColumn(cells: TableCell[]): boolean {
  return (
    cells.length > 1 &&
    cells.every(({ token }, index) => Number(token) === index + 1)
  );
}

function selectNumericColumns(
  table: PastedTable,
  { rowIndices, columnIndices }: TableSelection,
): TableSelection {
  const getColumn = (columnIndex: number): TableCell[] =>
    rowIndices.map((rowIndex) => getCell(table, rowIndex, columnIndex));
  const numericIndices = columnIndices.filter((index) =>
    getColumn(index).some(({ token }) => token !== null),
  );
  const firstFilledIndex = table.headers.findIndex((_, index) =>
    getColumn(index).some(({ text }) => text !== ""),
  );
  const hasRowNumbers =
    numericIndices.length > 1 &&
    numericIndices[0] === firstFilledIndex &&
    isRowNumberColumn(getColumn(firstFilledIndex));
  return {
    rowIndices,
    columnIndices: hasRowNumbers ? numericIndices.slice(1) : numericIndices,
  };
}

/** Selects the numeric columns, without row numbers, identifiers and summary rows or columns. */
export function selectReadings(table: PastedTable): TableSelection {
  const { rows, headers } = table;
  const fullSelection = {
    rowIndices: listIndices(rows.length),
    columnIndices: listIndices(headers.length),
  };
  // In a single column the summary's value is on another line, so its name must stay and be reported.
  if (headers.length === 1) return selectNumericColumns(table, fullSelection);
  const selection = selectNumericColumns(table, {
    rowIndices: fullSelection.rowIndices.filter(
      (index) =>
        !SUMMARY_NAME.test(
          rows[index].find(({ text }) => text !== "")?.text ?? "",
        ),
    ),
    columnIndices: fullSelection.columnIndices.filter(
      (index) =>
        !SUMMARY_NAME.test(headers[index]) &&
        !IDENTIFIER_HEADER.test(headers[index]),
    ),
  });
  return selection.columnIndices.length > 0
    ? selection
    : selectNumericColumns(table, fullSelection);
}

/** Returns the selected cells row by row, without the empty cells after the last value. */
export function getSelectedCells(
  table: PastedTable,
  { rowIndices, columnIndices }: TableSelection,
): TableCell[][] {
  const isFilled = ({ text }: TableCell): boolean => text !== "";
  const rows = rowIndices.map((rowIndex) =>
    columnIndices.map((columnIndex) => getCell(table, rowIndex, columnIndex)),
  );
  const lastRowIndex = rows.findLastIndex((cells) => cells.some(isFilled));
  if (lastRowIndex === -1) return [];
  const lastRow = rows[lastRowIndex];
  return [
    ...rows.slice(0, lastRowIndex),
    lastRow.slice(0, lastRow.findLastIndex(isFilled) + 1),
  ];
}

/** Returns the title line, else the header of the only selected column, else null. */
export function findHeading(
  { headingRows, headers }: PastedTable,
  { columnIndices }: TableSelection,
): string | null {
  const titleCells = headingRows[0]?.filter((cell) => cell !== "") ?? [];
  if (titleCells.length === 1) return titleCells[0];
  return (columnIndices.length === 1 && headers[columnIndices[0]]) || null;
}
