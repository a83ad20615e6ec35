import { useContext, useState } from "react";
import { Keyboard } from "react-native";

import { hasSeveralLines } from "@/domain/parsing/numberTokens";
import { TEXT_TOO_LONG_MESSAGE } from "@/domain/parsing/parseListField";
import { parsePastedTable } from "@/domain/parsing/parsePastedTable";
import {
  findHeading,
  getSelectedCells,
  selectReadings,
  type PastedTable,
  type TableCell,
  type TableSelection,
} from "@/domain/parsing/table/pastedTable";
import { useServices } from "@/hooks/useAppContext";
import { useClipboard } from "@/hooks/useClipboard";
import { useUndoToast } from "@/hooks/useUndoToast";

import { FormContext } from "../formContext";

/** The list or grid that receives a paste. */
export interface PasteTarget {
  /** Whether the column sheet asks if each row is a subgroup. */
  hasSubgroups: boolean;
  /** `subgroupSize` is null when the paste says nothing about subgroups. */
  insertCells: (rows: TableCell[][], subgroupSize: number | null) => void;
  /** Returns why `rows` do not fit, or undefined when they do. */
  findShapeError?: (rows: TableCell[][]) => string | undefined;
  /** Given by a list, which can hold text that is not a table. */
  insertText?: (text: string) => void;
  /** Restores the current content; omitted while the target is empty. */
  undoPaste?: () => void;
}

type PasteState =
  | { step: "idle" }
  | { step: "refused"; message: string }
  | { step: "choosingFormat"; text: string; tables: PastedTable[] }
  | { step: "choosingColumns"; text: string; table: PastedTable }
  | { step: "headingsRemoved"; text: string; headingRows: string[][] };

export interface TablePaste {
  target: PasteTarget;
  state: PasteState;
  pasteText: (text: string) => void;
  pasteClipboard: () => void;
  chooseTable: (text: string, table: PastedTable) => void;
  insertSelection: (
    text: string,
    table: PastedTable,
    selection: TableSelection,
    subgroupSize: number | null,
  ) => void;
  dismissFeedback: () => void;
}

/** The steps from pasted text to cells. `PasteFeedback` renders each step. */
export function useTablePaste(target: PasteTarget): TablePaste {
  const { decimalMark } = useServices();
  const form = useContext(FormContext);
  const offerUndo = useUndoToast();
  const readClipboard = useClipboard();
  const [state, setState] = useState<PasteState>({ step: "idle" });

  function refusePaste(message: string): void {
    setState({ step: "refused", message });
  }

  function finishPaste(finalState: PasteState): void {
    if (target.undoPaste)
      offerUndo("The paste replaced your values", target.undoPaste);
    setState(finalState);
  }

  function insertSelection(
    text: string,
    table: PastedTable,
    selection: TableSelection,
    subgroupSize: number | null,
  ): void {
    const rows = getSelectedCells(table, selection);
    const shapeError = target.findShapeError?.(rows);
    if (shapeError !== undefined) return refusePaste(shapeError);
    target.insertCells(rows, subgroupSize);
    const heading = findHeading(table, selection);
    if (heading !== null) form?.suggestLabel(heading);
    const { headingRows } = table;
    finishPaste(
      headingRows.length > 0
        ? { step: "headingsRemoved", text, headingRows }
        : { step: "idle" },
    );
  }

  function chooseTable(text: string, table: PastedTable): void {
    if (table.headers.length > 1)
      setState({ step: "choosingColumns", text, table });
    else insertSelection(text, table, selectReadings(table), null);
  }

  function insertUnparsedText(text: string): void {
    if (!target.insertText)
      return refusePaste("No numbers were found in the pasted text.");
    target.insertText(text);
    finishPaste({ step: "idle" });
  }

  function pasteText(text: string): void {
    Keyboard.dismiss();
    const result = parsePastedTable({ text, decimalMark });
    // One line is a plain list, unless it is a spreadsheet row whose number format needs a question.
    const isPlainList =
      !hasSeveralLines(text) &&
      result.status !== "tooLong" &&
      !(result.status === "ambiguous" && text.includes("\t"));
    if (isPlainList && target.insertText) return insertUnparsedText(text);
    switch (result.status) {
      case "tooLong":
        return refusePaste(TEXT_TOO_LONG_MESSAGE);
      case "noNumbers":
        return insertUnparsedText(text);
      case "ambiguous":
        return setState({
          step: "choosingFormat",
          text,
          tables: result.tables,
        });
      default:
        return chooseTable(text, result.table);
    }
  }

  return {
    target,
    state,
    pasteText,
    pasteClipboard: () => readClipboard(pasteText, refusePaste),
    chooseTable,
    insertSelection,
    dismissFeedback: () => setState({ step: "idle" }),
  };
}
