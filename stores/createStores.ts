import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createTaskQueue } from "@/services/storage/taskQueue";

import { createDraftsStore, type DraftsState } from "./draftsStore";
import {
  createEntitlementStore,
  type EntitlementState,
} from "./entitlementStore";
import { createHistoryStore, type HistoryState } from "./historyStore";
import { createLatestRunStore, type LatestRunState } from "./latestRunStore";
import {
  createRecentToolsStore,
  type RecentToolsState,
} from "./recentToolsStore";
import { createSettingsStore, type SettingsState } from "./settingsStore";
import { createToastStore, type ToastState } from "./toastStore";

export interface StoreStates {
  drafts: DraftsState;
  entitlement: EntitlementState;
  history: HistoryState;
  latestRun: LatestRunState;
  recentTools: RecentToolsState;
  settings: SettingsState;
  toast: ToastState;
}

export type Stores = {
  [Name in keyof StoreStates]: StoreApi<StoreStates[Name]>;
};

export function createStores(services: Services): Stores {
  const queue = createTaskQueue();
  const history = createHistoryStore(services, queue);
  return {
    drafts: createDraftsStore(services, queue),
    entitlement: createEntitlementStore(services, queue),
    history,
    latestRun: createLatestRunStore(history),
    recentTools: createRecentToolsStore(services, queue),
    settings: createSettingsStore(services, queue),
    toast: createToastStore(),
  };
}

/** Loads the fixed-size records that the first screen needs. History loads afterwards. */
export async function loadLaunchState(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.recentTools.getState().loadRecentTools(),
    stores.drafts.getState().loadDrafts(),
    stores.entitlement.getState().loadEntitlement(),
  ]);
}
