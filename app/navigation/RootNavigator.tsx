import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppContext";
import { useColors } from "@/hooks/useColors";

import { AboutScreen } from "../screens/AboutScreen";
import { CalculatorScreen } from "../screens/CalculatorScreen";
import { FavoritesScreen } from "../screens/FavoritesScreen";
import { FormulaIndexScreen } from "../screens/FormulaIndexScreen";
import { FormulaScreen } from "../screens/FormulaScreen";
import { HistoryScreen } from "../screens/HistoryScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { LegalScreen } from "../screens/LegalScreen";
import { LicensesScreen } from "../screens/LicensesScreen";
import { OnboardingScreen } from "../screens/OnboardingScreen";
import { ProScreen } from "../screens/ProScreen";
import { LatestResultScreen } from "../screens/result/LatestResultScreen";
import { SavedResultScreen } from "../screens/result/SavedResultScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import type { StackRoutes, TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// A full-screen back swipe would compete with dragging on a control chart.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const isOnboarded = useAppStore(
    "settings",
    (state) => state.settings.onboarded,
  );
  if (!isOnboarded) return <OnboardingScreen />;
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Result" component={LatestResultScreen} />
        <Stack.Screen name="SavedResult" component={SavedResultScreen} />
        <Stack.Screen name="FormulaIndex" component={FormulaIndexScreen} />
        <Stack.Screen name="Formula" component={FormulaScreen} />
        <Stack.Screen
          name="Pro"
          component={ProScreen}
          options={{ animation: "slide_from_bottom" }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
