import type { DecimalMark } from "@/domain/formatting/decimalMark";

import type { InvalidCell } from "./cellGrid";
import { parseNumberField } from "./parseNumberField";

export interface NumberGrid {
  /** Complete only when `invalidCells` is empty. */
  values: number[][];
  invalidCells: InvalidCell[];
}

/** Parses the first `columnCount` cells of each row. A blank cell is invalid. */
export function parseNumberGrid(
  rows: string[][],
  columnCount: number,
  decimalMark: DecimalMark,
): NumberGrid {
  const invalidCells: InvalidCell[] = [];
  const values = rows.map((cells, rowIndex) => {
    const rowValues: number[] = [];
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const text = cells[columnIndex] ?? "";
      const result = parseNumberField(text, decimalMark);
      if (result.status === "ok") rowValues.push(result.value);
      else
        invalidCells.push({
          rowIndex,
          columnIndex,
          message: text.trim() === "" ? "enter a value." : result.message,
        });
    }
    return rowValues;
  });
  return { values, invalidCells };
}
