import { TOOL_CATALOG } from "@/config/toolCatalog";
import type {
  CalculationRun,
  CalculationSummary,
} from "@/domain/history/calculation";
import type { ToolId } from "@/domain/tools/toolId";
import { useStores } from "@/hooks/useAppContext";
import { playHaptic } from "@/utils/haptics";

import { useAppNavigation } from "./routes";

interface ToolNavigation {
  openTool: (toolId: ToolId) => void;
  /** Saves `run` and shows its result. */
  showRun: (run: CalculationRun, source: { isFromForm: boolean }) => void;
  openSavedResult: (summary: CalculationSummary) => void;
}

export function useToolNavigation(): ToolNavigation {
  const navigation = useAppNavigation();
  const stores = useStores();
  return {
    openTool: (toolId) => navigation.navigate("Calculator", { toolId }),
    showRun: (run, source) => {
      void stores.latestRun
        .getState()
        .submitRun(run, run.payload.label || TOOL_CATALOG[run.toolId].name);
      void stores.settings.getState().countCalculation();
      playHaptic();
      navigation.navigate("Result", source);
    },
    openSavedResult: ({ id, toolId }) =>
      navigation.navigate("SavedResult", { toolId, calculationId: id }),
  };
}
