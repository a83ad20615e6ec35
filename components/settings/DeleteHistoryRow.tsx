import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Dialog } from "@/components/ui/Dialog";
import { ListRow } from "@/components/ui/ListRow";
import { formatQuantity } from "@/domain/formatting/phrases";
import { useAppStore } from "@/hooks/useAppContext";
import { useHistoryActions } from "@/hooks/useHistoryActions";

export function DeleteHistoryRow(): ReactElement {
  const { deleteAllCalculations } = useHistoryActions();
  const recordCount = useAppStore(
    "history",
    (state) => state.summaries.length + state.unreadableCount,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const records = formatQuantity(recordCount, "saved result");

  function confirmDeletion(): void {
    deleteAllCalculations();
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        kind="destructive"
        icon={Trash}
        title="Delete all history"
        detail={records}
        isDisabled={recordCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete all history?"
          confirmLabel="Delete all"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        >
          <AppText>{`This deletes ${records}, starred ones included. There is no backup, and it can’t be undone.`}</AppText>
        </Dialog>
      )}
    </>
  );
}
