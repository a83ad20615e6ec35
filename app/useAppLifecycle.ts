import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { Services } from "@/services/services";
import { loadLaunchState, type Stores } from "@/stores/createStores";

/** Loads the launch state and follows the app between foreground and background. Returns true once loaded. */
export function useAppLifecycle(services: Services, stores: Stores): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const { refreshEntitlement } = stores.entitlement.getState();
    void loadLaunchState(stores).then(() => {
      setIsLoaded(true);
      return refreshEntitlement();
    });
    const appStateSubscription = AppState.addEventListener(
      "change",
      (status) =>
        status === "active"
          ? refreshEntitlement()
          : stores.drafts.getState().flushDrafts(),
    );
    const unsubscribeFromStore =
      services.entitlementService.subscribeToUpdates(refreshEntitlement);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromStore();
    };
  }, [services, stores]);

  return isLoaded;
}
