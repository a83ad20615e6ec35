import type { ReactElement } from "react";
import useLatestCallback from "use-latest-callback";

import { insertAt, removeAt, replaceAt } from "@/domain/arrays";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import type { InvalidToken } from "@/domain/parsing/parseNumberList";
import { useUndoToast } from "@/hooks/useUndoToast";

import { CellGrid } from "../grid/CellGrid";
import type { GridColumn } from "../grid/CellRow";

const COLUMNS: GridColumn[] = [{ kind: "number" }];
const PAGE_SIZE = 10;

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
  const offerUndo = useUndoToast();
  const lines = text.split("\n");

  function changeLines(changedLines: string[]): void {
    onChangeText(changedLines.join("\n"));
  }

  const insertLine = useLatestCallback((index: number, line: string) =>
    changeLines(insertAt(lines, index, line)),
  );

  function removeLine(index: number): void {
    changeLines(removeAt(lines, index));
    if (lines[index].trim() === "") return;
    offerUndo(`Deleted value ${index + 1}`, () =>
      insertLine(index, lines[index]),
    );
  }

  return (
    <CellGrid
      rowNoun="Value"
      rows={lines.map((line) => [line])}
      columns={COLUMNS}
      pageSize={PAGE_SIZE}
      invalidCells={invalidTokens.map(({ lineNumber }) => ({
        rowIndex: lineNumber - 1,
        columnIndex: 0,
      }))}
      onChangeCell={({ rowIndex }, line) =>
        changeLines(replaceAt(lines, rowIndex, line))
      }
      onAddRow={
        lines.length < MAX_VALUE_COUNT
          ? () => changeLines([...lines, ""])
          : undefined
      }
      onRemoveRow={removeLine}
    />
  );
}
