import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Overlay } from "@/components/ui/Overlay";
import { SheetPanel } from "@/components/ui/Sheet";
import { listReadingTokens } from "@/domain/parsing/parsePastedTable";

import { FieldError } from "../FieldError";
import { CandidateOptions } from "../list/CandidateOptions";
import { ColumnPicker } from "./ColumnPicker";
import { RemovedLinesNotice } from "./RemovedLinesNotice";
import type { TablePaste } from "./useTablePaste";

interface PasteBarProps {
  status: ReactNode;
  targetName: string;
  onPaste: () => void;
}

/** What a list or grid holds, beside its Paste button. */
export function PasteBar({
  status,
  targetName,
  onPaste,
}: PasteBarProps): ReactElement {
  return (
    <Row gap="md" style={styles.bar}>
      <Column isFlexible gap="xs">
        {typeof status === "string" ? (
          <AppText variant="caption">{status}</AppText>
        ) : (
          status
        )}
      </Column>
      <Button
        variant="link"
        icon={ClipboardPaste}
        label="Paste"
        accessibilityLabel={`Paste ${targetName}`}
        onPress={onPaste}
      />
    </Row>
  );
}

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

const styles = StyleSheet.create({ bar: { marginVertical: -4 } });
