import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { loadLaunchState, type Stores } from "@/stores/createStores";

/** Loads the launch state and follows the app between foreground and background. Returns true once loaded. */
export function useAppLifecycle(stores: Stores): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadLaunchState(stores).then(() => setIsLoaded(true));
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") void stores.drafts.getState().flushDrafts();
    });
    return () => subscription.remove();
  }, [stores]);

  return isLoaded;
}
