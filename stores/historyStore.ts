import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  CalculationPayload,
  CalculationRun,
  CalculationSummary,
} from "@/domain/history/calculation";
import type { Services } from "@/services/services";
import { HistoryRepository } from "@/services/storage/historyRepository";
import { encodeRecord, type ReadResult } from "@/services/storage/records";
import type { TaskQueue } from "@/services/storage/taskQueue";

interface StoredCalculation {
  summary: CalculationSummary;
  encodedPayload: string | null;
}

type SummaryChange = Partial<Pick<CalculationSummary, "title" | "isFavorite">>;

/** State changes only after storage has. A write rejects when storage does. */
export interface HistoryState {
  status: "loading" | "ready" | "failed";
  /** Newest `updatedAt` first. */
  summaries: CalculationSummary[];
  unreadableCount: number;
  loadHistory: () => Promise<void>;
  readPayload: (id: string) => Promise<ReadResult<CalculationPayload>>;
  /** Resolves with the id of the new record, or of the duplicate that it bumped. */
  saveCalculation: (run: CalculationRun, title: string) => Promise<string>;
  updateCalculation: (id: string, change: SummaryChange) => Promise<void>;
  deleteCalculation: (id: string) => Promise<StoredCalculation>;
  restoreCalculation: (deleted: StoredCalculation) => Promise<void>;
  deleteAllCalculations: () => Promise<void>;
}

function compareNewestFirst(
  first: CalculationSummary,
  second: CalculationSummary,
): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

export function createHistoryStore(
  services: Services,
  { enqueueTask }: TaskQueue,
): StoreApi<HistoryState> {
  const repository = new HistoryRepository(services.storage);

  return createStore<HistoryState>((set, get) => {
    function getSummary(id: string): CalculationSummary {
      const summary = get().summaries.find((candidate) => candidate.id === id);
      if (!summary) throw new Error(`No calculation has id "${id}"`);
      return summary;
    }

    function omitSummary(id: string): CalculationSummary[] {
      return get().summaries.filter((summary) => summary.id !== id);
    }

    function upsertSummary(summary: CalculationSummary): void {
      set({
        summaries: [summary, ...omitSummary(summary.id)].sort(
          compareNewestFirst,
        ),
      });
    }

    async function writeSummary(summary: CalculationSummary): Promise<void> {
      await repository.writeSummary(summary);
      upsertSummary(summary);
    }

    async function insertCalculation({
      summary,
      encodedPayload,
    }: StoredCalculation): Promise<void> {
      await repository.insertCalculation(summary, encodedPayload);
      upsertSummary(summary);
    }

    async function loadSummaries(): Promise<void> {
      try {
        const { summaries, unreadableCount } = await repository.loadSummaries();
        set({
          status: "ready",
          summaries: summaries.sort(compareNewestFirst),
          unreadableCount,
        });
      } catch {
        set({ status: "failed" });
      }
    }

    async function ensureLoaded(): Promise<void> {
      if (get().status !== "ready") await loadSummaries();
    }

    async function findDuplicate(
      run: CalculationRun,
      inputHash: string,
    ): Promise<CalculationSummary | null> {
      const latest = get().summaries.find(
        ({ toolId }) => toolId === run.toolId,
      );
      if (latest?.inputHash !== inputHash) return null;
      const { status } = await repository.readPayload(latest.id);
      return status === "ok" ? latest : null;
    }

    async function saveCalculation(
      run: CalculationRun,
      title: string,
    ): Promise<string> {
      await ensureLoaded();
      const inputHash = await services.computeSha256(run.hashSource);
      const now = services.getCurrentTime().toISOString();
      const duplicate = await findDuplicate(run, inputHash);
      if (duplicate) {
        await writeSummary({ ...duplicate, updatedAt: now });
        return duplicate.id;
      }
      const { toolId, isSample, headline, badge } = run;
      const id = services.createUuid();
      await insertCalculation({
        summary: {
          id,
          toolId,
          title,
          inputHash,
          isFavorite: false,
          isSample,
          createdAt: now,
          updatedAt: now,
          headline,
          badge,
        },
        encodedPayload: encodeRecord(run.payload),
      });
      return id;
    }

    async function deleteCalculation(id: string): Promise<StoredCalculation> {
      const summary = getSummary(id);
      const encodedPayload = await repository.removeCalculation(id);
      set({ summaries: omitSummary(id) });
      return { summary, encodedPayload };
    }

    return {
      status: "loading",
      summaries: [],
      unreadableCount: 0,
      loadHistory: () => enqueueTask(ensureLoaded),
      readPayload: (id) => enqueueTask(() => repository.readPayload(id)),
      saveCalculation: (run, title) =>
        enqueueTask(() => saveCalculation(run, title)),
      updateCalculation: (id, change) =>
        enqueueTask(() => writeSummary({ ...getSummary(id), ...change })),
      deleteCalculation: (id) => enqueueTask(() => deleteCalculation(id)),
      restoreCalculation: (deleted) =>
        enqueueTask(() => insertCalculation(deleted)),
      deleteAllCalculations: () =>
        enqueueTask(() =>
          repository.removeAllCalculations().finally(loadSummaries),
        ),
    };
  });
}
