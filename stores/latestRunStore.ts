import { createStore, type StoreApi } from "zustand/vanilla";

import type { CalculationRun } from "@/domain/history/calculation";

import type { HistoryState } from "./historyStore";

interface LatestRun {
  run: CalculationRun;
  title: string;
  /** Null until the save succeeds. */
  calculationId: string | null;
  hasSaveFailed: boolean;
}

/** Holds the newest result, so that it shows before, and even without, a successful save. */
export interface LatestRunState {
  latestRun: LatestRun | null;
  submitRun: (run: CalculationRun, title: string) => Promise<void>;
}

export function createLatestRunStore(
  history: StoreApi<HistoryState>,
): StoreApi<LatestRunState> {
  return createStore<LatestRunState>((set, get) => ({
    latestRun: null,
    submitRun: async (run, title) => {
      const pendingRun = {
        run,
        title,
        calculationId: null,
        hasSaveFailed: false,
      };
      set({ latestRun: pendingRun });
      const outcome = await history
        .getState()
        .saveCalculation(run, title)
        .then(
          (calculationId) => ({ calculationId }),
          () => ({ hasSaveFailed: true }),
        );
      if (get().latestRun === pendingRun)
        set({ latestRun: { ...pendingRun, ...outcome } });
    },
  }));
}
