import useLatestCallback from "use-latest-callback";

import { insertAt, removeAt } from "@/domain/arrays";
import {
  isBlankRow,
  setCell,
  type CellPosition,
} from "@/domain/parsing/cellGrid";
import { useUndoToast } from "@/hooks/useUndoToast";

interface RowEditing {
  onChangeCell: (position: CellPosition, text: string) => void;
  onAddRow?: () => void;
  onRemoveRow: (rowIndex: number) => void;
}

/** Returns CellGrid's handlers for up to `maxRowCount` rows. */
export function useRowEditing(
  rows: string[][],
  maxRowCount: number,
  onChange: (rows: string[][]) => void,
): RowEditing {
  const offerUndo = useUndoToast();
  // Undo inserts into the latest rows, so it keeps edits made after the deletion.
  const insertRow = useLatestCallback((rowIndex: number, cells: string[]) =>
    onChange(insertAt(rows, rowIndex, cells)),
  );
  return {
    onChangeCell: (position, text) => onChange(setCell(rows, position, text)),
    onAddRow:
      rows.length < maxRowCount ? () => insertRow(rows.length, []) : undefined,
    onRemoveRow: (rowIndex) => {
      onChange(removeAt(rows, rowIndex));
      if (!isBlankRow(rows[rowIndex]))
        offerUndo(`Deleted row ${rowIndex + 1}`, () =>
          insertRow(rowIndex, rows[rowIndex]),
        );
    },
  };
}
