import type { CalculationSummary } from "@/domain/history/calculation";
import { playHaptic } from "@/utils/haptics";

import { useStores } from "./useAppContext";

interface HistoryActions {
  toggleFavorite: (summary: CalculationSummary) => void;
  renameCalculation: (summary: CalculationSummary, title: string) => void;
  deleteCalculation: (summary: CalculationSummary) => void;
  deleteAllCalculations: () => void;
}

/** History writes with their feedback: Undo on success, a toast on failure. */
export function useHistoryActions(): HistoryActions {
  const stores = useStores();
  const history = stores.history.getState();
  const { showToast } = stores.toast.getState();

  function reportFailure(): void {
    showToast("That change was not saved. Free up some space and try again.");
  }

  function offerUndo(message: string, undoChange: () => Promise<void>): void {
    showToast(message, () => undoChange().catch(reportFailure));
  }

  return {
    toggleFavorite: ({ id, isFavorite }) => {
      history
        .updateCalculation(id, { isFavorite: !isFavorite })
        .then(playHaptic, reportFailure);
    },
    renameCalculation: ({ id, title: previousTitle }, title) => {
      history
        .updateCalculation(id, { title })
        .then(
          () =>
            offerUndo("Renamed", () =>
              history.updateCalculation(id, { title: previousTitle }),
            ),
          reportFailure,
        );
    },
    deleteCalculation: ({ id, title }) => {
      history
        .deleteCalculation(id)
        .then(
          (deleted) =>
            offerUndo(`Deleted “${title}”`, () =>
              history.restoreCalculation(deleted),
            ),
          reportFailure,
        );
    },
    deleteAllCalculations: () => {
      history.deleteAllCalculations().then(
        () => showToast("History deleted"),
        () => showToast("Not all of the history could be deleted. Try again."),
      );
    },
  };
}
