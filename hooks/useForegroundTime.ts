import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "./useAppContext";

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed each minute and on return to the foreground. */
export function useForegroundTime(): Date {
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);

  useEffect(() => {
    const refreshTime = (): void => setNow(getCurrentTime());
    const subscription = AppState.addEventListener("change", refreshTime);
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [getCurrentTime]);

  return now;
}
