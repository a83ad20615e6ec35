import BookOpen from "lucide-react-native/icons/book-open";
import { useEffect, type ReactElement } from "react";

import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { useAppStore } from "@/hooks/useAppContext";

import type { ScreenProps } from "../navigation/routes";
import { useToolNavigation } from "../navigation/useToolNavigation";
import { TOOL_REGISTRY } from "../toolRegistry";

export function CalculatorScreen({
  navigation,
  route,
}: ScreenProps<"Calculator">): ReactElement {
  const { toolId } = route.params;
  const { name, subtitle } = TOOL_CATALOG[toolId];
  const { Calculator } = TOOL_REGISTRY[toolId];
  const { showRun } = useToolNavigation();
  const draftRevision = useAppStore("drafts", (state) => state.revision);
  const recordToolUse = useAppStore(
    "recentTools",
    (state) => state.recordToolUse,
  );

  useEffect(() => void recordToolUse(toolId), [recordToolUse, toolId]);

  return (
    <Screen>
      <Header title={name} subtitle={subtitle} onBack={navigation.goBack}>
        <IconButton
          variant="header"
          icon={BookOpen}
          label="Formula"
          onPress={() => navigation.navigate("Formula", { toolId })}
        />
      </Header>
      <Calculator
        key={draftRevision}
        onCalculate={(run) => showRun(run, { isFromForm: true })}
      />
    </Screen>
  );
}
