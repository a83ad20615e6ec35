import { listIndices, replaceAt } from "@/domain/arrays";

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface InvalidCell extends CellPosition {
  message: string;
}

export function createBlankRows(rowCount: number): string[][] {
  return listIndices(rowCount).map(() => []);
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === "");
}

/** Returns `rows` with one cell replaced. A short row is padded; other rows keep their identity. */
export function setCell(
  rows: string[][],
  { rowIndex, columnIndex }: CellPosition,
  text: string,
): string[][] {
  const row = rows[rowIndex];
  const cells = listIndices(Math.max(row.length, columnIndex + 1)).map(
    (index) => (index === columnIndex ? text : (row[index] ?? "")),
  );
  return replaceAt(rows, rowIndex, cells);
}

const MAX_LISTED_CELL_COUNT = 3;

export function describeInvalidCells(
  cells: InvalidCell[],
  formatCellName: (position: CellPosition) => string,
): string {
  const lines = cells
    .slice(0, MAX_LISTED_CELL_COUNT)
    .map((cell) => `${formatCellName(cell)}: ${cell.message}`);
  const omittedCount = cells.length - lines.length;
  return [
    ...lines,
    ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : []),
  ].join("\n");
}
