import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { MAX_PASTE_LENGTH } from "@/domain/limits";
import {
  formatTokenLines,
  rewriteAsRows,
} from "@/domain/parsing/listRewriting";
import { hasSeveralLines } from "@/domain/parsing/numberTokens";
import { validateNumberList } from "@/domain/parsing/parseListField";
import { parseNumberList } from "@/domain/parsing/parseNumberList";
import { formatCellsAsList } from "@/domain/parsing/table/formatCells";
import { useServices } from "@/hooks/useAppContext";
import { useLayout } from "@/hooks/useLayout";

import { FieldError } from "../FieldError";
import { Input } from "../Input";
import { PasteBar } from "../paste/PasteBar";
import { PasteFeedback } from "../paste/PasteFeedback";
import { useTablePaste } from "../paste/useTablePaste";
import type { FieldBinding } from "../toolForm";
import { CandidateOptions } from "./CandidateOptions";
import { ListStatus } from "./ListStatus";
import { ValueRows } from "./ValueRows";

const MODE_OPTIONS = [
  { value: "list", label: "Paste a list" },
  { value: "rows", label: "Row by row" },
] as const;

/** A sign or point that starts the value being typed is not an error yet. */
const INCOMPLETE_LAST_TOKEN = /(^|\s)[-+−]?\.?$/;

type EntryMode = (typeof MODE_OPTIONS)[number]["value"];

interface NumberListFieldProps extends FieldBinding {
  label: string;
  /** Given by a tool with subgroups; a pasted table can then set their size. */
  subgrouping?: { size: number; onChangeSize: (size: number) => void };
}

export function NumberListField({
  label,
  value: text,
  error,
  onChangeText,
  subgrouping,
}: NumberListFieldProps): ReactElement {
  const { decimalMark } = useServices();
  const { isTablet, isShort } = useLayout();
  const [mode, setMode] = useState<EntryMode>("list");
  const list = parseNumberList({
    text: text.replace(INCOMPLETE_LAST_TOKEN, ""),
    decimalMark,
  });
  const result = validateNumberList(list);
  const message =
    error ?? (result.status === "invalid" ? result.message : undefined);

  function insertText(insertedText: string): void {
    onChangeText(
      mode === "rows" ? rewriteAsRows(insertedText, decimalMark) : insertedText,
    );
  }

  function restoreText(): void {
    onChangeText(text);
    subgrouping?.onChangeSize(subgrouping.size);
  }

  const paste = useTablePaste({
    hasSubgroups: subgrouping !== undefined,
    insertText,
    insertCells: (rows, subgroupSize) => {
      insertText(formatCellsAsList(rows, decimalMark));
      if (subgroupSize !== null) subgrouping?.onChangeSize(subgroupSize);
    },
    undoPaste: text.trim() === "" ? undefined : restoreText,
  });

  function changeText(changedText: string): void {
    const isTable = text.trim() === "" && hasSeveralLines(changedText);
    if (isTable || changedText.length > MAX_PASTE_LENGTH) {
      paste.pasteText(changedText);
    } else {
      paste.dismissFeedback();
      onChangeText(changedText);
    }
  }

  function changeMode(nextMode: EntryMode): void {
    if (nextMode === "rows") onChangeText(rewriteAsRows(text, decimalMark));
    setMode(nextMode);
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label={`How to enter ${label}`}
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      {mode === "list" ? (
        <Input
          kind="list"
          label={label}
          placeholder="Type or paste values, separated by spaces, commas or new lines"
          value={text}
          isInvalid={message !== undefined}
          onChangeText={changeText}
          style={[styles.input, isTablet && !isShort && styles.tallInput]}
        />
      ) : (
        <ValueRows
          text={text}
          invalidTokens={list.status === "invalid" ? list.invalidTokens : []}
          onChangeText={changeText}
        />
      )}
      <PasteBar
        targetName={label}
        onPaste={paste.pasteClipboard}
        status={
          <>
            <FieldError message={message} />
            {result.status === "ok" &&
              (result.value.length > 0 || message === undefined) && (
                <ListStatus values={result.value} />
              )}
          </>
        }
      />
      {list.status === "ambiguous" && (
        <CandidateOptions
          candidates={list.candidates.map(({ tokens }) => tokens)}
          onSelect={(index) =>
            onChangeText(
              formatTokenLines(list.candidates[index].tokens, decimalMark),
            )
          }
        />
      )}
      <PasteFeedback paste={paste} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 120,
    fontSize: 15,
    lineHeight: 22,
    textAlignVertical: "top",
  },
  tallInput: { height: 274 },
});
