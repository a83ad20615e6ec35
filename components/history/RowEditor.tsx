import Pencil from "lucide-react-native/icons/pencil";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { Field } from "@/components/forms/Field";
import { DialogPanel } from "@/components/ui/Dialog";
import { DividedList } from "@/components/ui/DividedList";
import { ListRow } from "@/components/ui/ListRow";
import { Overlay } from "@/components/ui/Overlay";
import { SheetPanel } from "@/components/ui/Sheet";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { CalculationSummary } from "@/domain/history/calculation";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import { useHistoryActions } from "@/hooks/useHistoryActions";

const FOCUS_DELAY_MS = 100;

interface RowEditorProps {
  summary: CalculationSummary;
  startsWithRename: boolean;
  onClose: () => void;
}

/** The options sheet of a History row, and the rename dialog that it leads to. */
export function RowEditor({
  summary,
  startsWithRename,
  onClose,
}: RowEditorProps): ReactElement {
  const { renameCalculation, toggleFavorite, deleteCalculation } =
    useHistoryActions();
  const [isRenaming, setIsRenaming] = useState(startsWithRename);
  const [isShown, setIsShown] = useState(false);
  const titleInput = useRef<TextInput>(null);
  const [title, setTitle] = useState(summary.title);
  const { name } = TOOL_CATALOG[summary.toolId];
  const trimmedTitle = title.trim();

  // With autoFocus, Android requests the keyboard before the modal's window can have it.
  useEffect(() => {
    if (!isShown || !isRenaming) return;
    const timer = setTimeout(() => titleInput.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown, isRenaming]);

  function applyAction(action: (summary: CalculationSummary) => void): void {
    action(summary);
    onClose();
  }

  function submitTitle(): void {
    if (trimmedTitle !== "")
      applyAction(() => renameCalculation(summary, trimmedTitle));
  }

  return (
    <Overlay
      onShow={() => setIsShown(true)}
      position={isRenaming ? "center" : "flex-end"}
      onClose={onClose}
    >
      {isRenaming ? (
        <DialogPanel
          title="Rename"
          confirmLabel="Save"
          isConfirmDisabled={trimmedTitle === ""}
          onConfirm={submitTitle}
          onCancel={onClose}
        >
          <Field
            kind="text"
            label="Title"
            ref={titleInput}
            returnKeyType="done"
            maxLength={MAX_TITLE_LENGTH}
            value={title}
            onChangeText={setTitle}
            onNext={submitTitle}
          />
        </DialogPanel>
      ) : (
        <SheetPanel
          icon={TOOL_ICONS[summary.toolId]}
          title={summary.title}
          subtitle={name}
          onClose={onClose}
        >
          <DividedList>
            <ListRow
              kind="action"
              icon={Pencil}
              title="Rename"
              onPress={() => setIsRenaming(true)}
            />
            <ListRow
              kind="action"
              icon={Star}
              title={
                summary.isFavorite
                  ? "Remove from Favorites"
                  : "Add to Favorites"
              }
              onPress={() => applyAction(toggleFavorite)}
            />
            <ListRow
              kind="destructive"
              icon={Trash}
              title="Delete"
              onPress={() => applyAction(deleteCalculation)}
            />
          </DividedList>
        </SheetPanel>
      )}
    </Overlay>
  );
}
