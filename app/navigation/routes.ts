import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { LegalPageTitle } from "@/config/legalPages";
import type { ToolId } from "@/domain/tools/toolId";
import type { LabeledDraft } from "@/stores/draftsStore";

export interface ToolRequest {
  toolId: ToolId;
  /** Replaces the tool's current draft. */
  draft?: LabeledDraft;
}

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Calculator: { toolId: ToolId };
  /** Shows the latest run. `isFromForm` says that the open calculator still holds its inputs. */
  Result: { isFromForm: boolean };
  SavedResult: { toolId: ToolId; calculationId: string };
  /** The request continues once Pro is unlocked. */
  Pro: ToolRequest | undefined;
  About: undefined;
  Legal: { title: LegalPageTitle };
  Licenses: undefined;
  FormulaIndex: undefined;
  Formula: { toolId: ToolId };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
