import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement } from "react";

import { Overlay } from "@/components/ui/Overlay";
import { SheetPanel } from "@/components/ui/Sheet";
import { listReadingTokens } from "@/domain/parsing/parsePastedTable";

import { FieldError } from "../FieldError";
import { CandidateOptions } from "../list/CandidateOptions";
import { ColumnPicker } from "./ColumnPicker";
import { RemovedLinesNotice } from "./RemovedLinesNotice";
import type { TablePaste } from "./useTablePaste";

export function PasteFeedback({
  paste,
}: {
  paste: TablePaste;
}): ReactElement | null {
  const { state, target, dismissFeedback } = paste;
  switch (state.step) {
    case "idle":
      return null;
    case "refused":
      return <FieldError message={state.message} />;
    case "headingsRemoved": {
      const restoreLines = (): void => {
        target.insertText?.(state.text);
        dismissFeedback();
      };
      return (
        <RemovedLinesNotice
          rows={state.headingRows}
          onUndo={target.insertText && restoreLines}
        />
      );
    }
    case "choosingFormat":
      return (
        <Overlay position="flex-end" onClose={dismissFeedback}>
          <SheetPanel
            icon={ClipboardPaste}
            title="Which are your readings?"
            subtitle="The commas, points or spaces in these numbers can be read in more than one way."
            onClose={dismissFeedback}
          >
            <CandidateOptions
              candidates={state.tables.map(listReadingTokens)}
              onSelect={(index) =>
                paste.chooseTable(state.text, state.tables[index])
              }
            />
          </SheetPanel>
        </Overlay>
      );
    case "choosingColumns":
      return (
        <Overlay position="flex-end" onClose={dismissFeedback}>
          <ColumnPicker
            table={state.table}
            target={target}
            onConfirm={(selection, subgroupSize) =>
              paste.insertSelection(
                state.text,
                state.table,
                selection,
                subgroupSize,
              )
            }
            onCancel={dismissFeedback}
          />
        </Overlay>
      );
  }
}
