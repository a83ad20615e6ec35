export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}
