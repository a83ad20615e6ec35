import { createStore, type StoreApi } from "zustand/vanilla";

import { isReviewDue } from "@/domain/review/isReviewDue";
import { createValidator } from "@/domain/schemas";
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from "@/domain/settings";
import type { Services } from "@/services/services";
import { readRecord, updateRecord } from "@/services/storage/records";
import type { TaskQueue } from "@/services/storage/taskQueue";
import { ignoreRejection } from "@/utils/ignoreRejection";

const SETTINGS_RECORD = {
  key: "settings",
  validate: createValidator(settingsSchema),
};

export interface SettingsState {
  settings: Settings;
  /** True when the last read or write failed; `settings` then holds only in memory. */
  hasStorageFailed: boolean;
  loadSettings: () => Promise<void>;
  changeSettings: (change: Partial<Settings>) => Promise<void>;
  countCalculation: () => Promise<void>;
  requestReviewIfDue: () => Promise<void>;
}

export function createSettingsStore(
  services: Services,
  { enqueueTask }: TaskQueue,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => {
    async function updateSettings(
      update: (settings: Settings) => Settings,
    ): Promise<void> {
      set({ settings: update(get().settings) });
      try {
        await enqueueTask(() =>
          updateRecord(
            services.storage,
            SETTINGS_RECORD,
            DEFAULT_SETTINGS,
            update,
          ),
        );
        set({ hasStorageFailed: false });
      } catch {
        set({ hasStorageFailed: true });
      }
    }

    return {
      settings: DEFAULT_SETTINGS,
      hasStorageFailed: false,
      loadSettings: async () => {
        const result = await enqueueTask(() =>
          readRecord(services.storage, SETTINGS_RECORD),
        );
        if (result.status === "ok") set({ settings: result.value });
        if (result.status === "unreadable") {
          set({
            settings: { ...DEFAULT_SETTINGS, onboarded: true },
            hasStorageFailed: true,
          });
        }
      },
      changeSettings: (change) =>
        updateSettings((settings) => ({ ...settings, ...change })),
      countCalculation: () =>
        updateSettings((settings) => ({
          ...settings,
          successfulCalcCount: settings.successfulCalcCount + 1,
        })),
      requestReviewIfDue: async () => {
        const now = services.getCurrentTime();
        if (!isReviewDue(get().settings, now) || (await services.isOffline()))
          return;
        await get().changeSettings({ reviewPromptShownAt: now.toISOString() });
        // The call rejects where the store app is missing; the prompt is optional.
        if (!get().hasStorageFailed)
          await ignoreRejection(services.requestReview());
      },
    };
  });
}
