import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useColors } from "@/hooks/useColors";

import { CalculatorScreen } from "../screens/CalculatorScreen";
import { FavoritesScreen } from "../screens/FavoritesScreen";
import { FormulaIndexScreen } from "../screens/FormulaIndexScreen";
import { FormulaScreen } from "../screens/FormulaScreen";
import { HistoryScreen } from "../screens/HistoryScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { LatestResultScreen } from "../screens/result/LatestResultScreen";
import { SavedResultScreen } from "../screens/result/SavedResultScreen";
import type { StackRoutes, TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Result" component={LatestResultScreen} />
        <Stack.Screen name="SavedResult" component={SavedResultScreen} />
        <Stack.Screen name="FormulaIndex" component={FormulaIndexScreen} />
        <Stack.Screen name="Formula" component={FormulaScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
