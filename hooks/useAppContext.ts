import { createContext, useContext } from "react";
import { useStore, type StoreApi } from "zustand";

import type { Services } from "@/services/services";
import type { Stores, StoreStates } from "@/stores/createStores";

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (context === null)
    throw new Error("useAppContext requires an AppContext provider");
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For event handlers that read state without subscribing to it. */
export function useStores(): Stores {
  return useAppContext().stores;
}

export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useStores()[name];
  return useStore(store, selector);
}
