import type { ReactElement } from "react";

import { MAX_VALUE_COUNT } from "@/domain/limits";
import type { InvalidToken } from "@/domain/parsing/parseNumberList";

import { CellGrid } from "../grid/CellGrid";
import type { GridColumn } from "../grid/CellRow";
import { useRowEditing } from "../grid/useRowEditing";

const COLUMNS: GridColumn[] = [{ kind: "number" }];

interface ValueRowsProps {
  text: string;
  invalidTokens: InvalidToken[];
  onChangeText: (text: string) => void;
}

/** Edits a list one line at a time. The text stays the only state, so switching modes loses nothing. */
export function ValueRows({
  text,
  invalidTokens,
  onChangeText,
}: ValueRowsProps): ReactElement {
  const rows = text.split("\n").map((line) => [line]);
  const editing = useRowEditing(rows, MAX_VALUE_COUNT, (changedRows) =>
    onChangeText(changedRows.map(([line = ""]) => line).join("\n")),
  );
  return (
    <CellGrid
      rowNoun="Value"
      rows={rows}
      columns={COLUMNS}
      invalidCells={invalidTokens.map(({ lineNumber }) => ({
        rowIndex: lineNumber - 1,
        columnIndex: 0,
      }))}
      {...editing}
    />
  );
}
