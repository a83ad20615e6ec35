import { useEffect, type ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { useAppStore } from "@/hooks/useAppContext";

import type { ScreenProps } from "../../navigation/routes";
import { TOOL_REGISTRY } from "../../toolRegistry";
import { ResultPage } from "./ResultPage";

export function LatestResultScreen({
  navigation,
  route,
}: ScreenProps<"Result">): ReactElement | null {
  const { latestRun, submitRun } = useAppStore("latestRun", (state) => state);
  const requestReviewIfDue = useAppStore(
    "settings",
    (state) => state.requestReviewIfDue,
  );
  const isSaved = Boolean(latestRun?.calculationId);

  useEffect(() => {
    if (isSaved)
      return navigation.addListener("beforeRemove", requestReviewIfDue);
  }, [isSaved, navigation, requestReviewIfDue]);

  if (latestRun === null) return null;
  const { run, title, calculationId, hasSaveFailed } = latestRun;
  const tool = TOOL_REGISTRY[run.toolId];
  return (
    <ResultPage
      tool={tool}
      result={tool.openPayload(run.payload)}
      calculationId={calculationId}
      isFromForm={route.params.isFromForm}
      notice={
        hasSaveFailed && (
          <Notice
            isAnnounced
            tone="danger"
            title="This result is not saved"
            message="The device may be out of space. Free some and retry, or share the result to keep a copy."
            action={{ label: "Retry", onPress: () => submitRun(run, title) }}
          />
        )
      }
    />
  );
}
