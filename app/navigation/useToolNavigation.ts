import { TOOL_CATALOG } from "@/config/toolCatalog";
import { isToolLocked } from "@/domain/entitlement/toolAccess";
import type {
  CalculationRun,
  CalculationSummary,
} from "@/domain/history/calculation";
import type { ToolId } from "@/domain/tools/toolId";
import { useStores } from "@/hooks/useAppContext";
import { useReplaceDraft } from "@/hooks/useReplaceDraft";
import { playHaptic } from "@/utils/haptics";

import { TOOL_REGISTRY } from "../toolRegistry";
import { useAppNavigation, type ToolRequest } from "./routes";

interface ToolNavigation {
  openTool: (toolId: ToolId) => void;
  /** Leaves the current screen for the tool's calculator, returning to it if it is already open. */
  switchToTool: (request: ToolRequest) => void;
  /** Saves `run` and shows its result. */
  showRun: (run: CalculationRun, source: { isFromForm: boolean }) => void;
  openSavedResult: (summary: CalculationSummary) => void;
}

/** Every way into a calculator or a new result. Saved results need no access. */
export function useToolNavigation(): ToolNavigation {
  const navigation = useAppNavigation();
  const stores = useStores();
  const replaceDraft = useReplaceDraft();

  /** The one access check. For a locked tool it opens the Pro screen and returns false. */
  function ensureAccess(request: ToolRequest): boolean {
    const isLocked = isToolLocked(
      request.toolId,
      stores.entitlement.getState().checkProAccess(),
    );
    if (isLocked) navigation.navigate("Pro", request);
    return !isLocked;
  }

  return {
    openTool: (toolId) => {
      if (ensureAccess({ toolId }))
        navigation.navigate("Calculator", { toolId });
    },
    switchToTool: (request) => {
      if (!ensureAccess(request)) return;
      const { toolId, draft } = request;
      if (draft)
        replaceDraft(
          TOOL_REGISTRY[toolId],
          draft,
          "These inputs replaced the ones in the form",
        );
      navigation.popTo("Calculator", { toolId });
    },
    showRun: (run, source) => {
      if (!ensureAccess({ toolId: run.toolId })) return;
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
