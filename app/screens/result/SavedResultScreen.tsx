import FileX from "lucide-react-native/icons/file-x";
import { useEffect, useState, type ReactElement } from "react";

import type { ToolResult } from "@/components/tools/createTool";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { LoadingState } from "@/components/ui/LoadingState";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { MAX_READING_WIDTH } from "@/config/theme/metrics";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { useAppStore } from "@/hooks/useAppContext";

import type { ScreenProps } from "../../navigation/routes";
import { TOOL_REGISTRY } from "../../toolRegistry";
import { ResultPage } from "./ResultPage";

export function SavedResultScreen({
  navigation,
  route,
}: ScreenProps<"SavedResult">): ReactElement {
  const { toolId, calculationId } = route.params;
  const tool = TOOL_REGISTRY[toolId];
  const readPayload = useAppStore("history", (state) => state.readPayload);
  const [result, setResult] = useState<ToolResult | "loading" | "unreadable">(
    "loading",
  );

  useEffect(() => {
    readPayload(calculationId)
      .then((payload) =>
        setResult(
          payload.status === "ok"
            ? tool.openPayload(payload.value)
            : "unreadable",
        ),
      )
      .catch(() => setResult("unreadable"));
  }, [calculationId, readPayload, tool]);

  if (typeof result === "object")
    return (
      <ResultPage tool={tool} result={result} calculationId={calculationId} />
    );
  return (
    <Screen>
      <Header title={TOOL_CATALOG[toolId].name} onBack={navigation.goBack} />
      <ScrollPage maxWidth={MAX_READING_WIDTH}>
        {result === "loading" ? (
          <LoadingState message="Opening the result…" />
        ) : (
          <EmptyState
            icon={FileX}
            title="This result can’t be read"
            hint="It may be damaged, or come from a newer version of Specline. It has not been deleted."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
