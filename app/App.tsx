import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastHost } from "@/components/ui/ToastHost";
import { DARK_COLORS, LIGHT_COLORS } from "@/config/theme/colors";
import { FONT_ASSETS } from "@/config/theme/fontAssets";
import { AppContext, type AppContextValue } from "@/hooks/useAppContext";
import { ColorsContext } from "@/hooks/useColors";

import { RootNavigator } from "./navigation/RootNavigator";
import { useAppLifecycle } from "./useAppLifecycle";

/** History loads after the first screen has painted, so its size does not delay launch. */
const HISTORY_LOAD_DELAY_MS = 100;

export function App({
  services,
  stores,
}: AppContextValue): ReactElement | null {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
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
      <ColorsContext value={colors}>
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
      </ColorsContext>
    </AppContext>
  );
}
