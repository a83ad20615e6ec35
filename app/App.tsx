import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastHost } from "@/components/ui/ToastHost";
import { FONT_ASSETS } from "@/config/theme/fontAssets";
import { AppContext, type AppContextValue } from "@/hooks/useAppContext";

import { RootNavigator } from "./navigation/RootNavigator";
import { useAppLifecycle } from "./useAppLifecycle";

/** History loads after the first screen has painted, so its size does not delay launch. */
const HISTORY_LOAD_DELAY_MS = 100;

export function App({
  services,
  stores,
}: AppContextValue): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady =
    useAppLifecycle(services, stores) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    const timer = setTimeout(
      stores.history.getState().loadHistory,
      HISTORY_LOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isReady, stores]);

  if (!isReady) return null;
  return (
    <AppContext value={{ services, stores }}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
