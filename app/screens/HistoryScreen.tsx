import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";

import { HistoryList } from "@/components/history/HistoryList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useAppStore } from "@/hooks/useAppContext";

import { useAppNavigation } from "../navigation/routes";
import { useToolNavigation } from "../navigation/useToolNavigation";

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { openSavedResult } = useToolNavigation();
  const summaries = useAppStore("history", (state) => state.summaries);
  return (
    <Screen>
      <Header title="History" />
      <HistoryList
        summaries={summaries}
        onOpen={openSavedResult}
        emptyState={
          <EmptyState
            icon={History}
            title="No calculations yet — run a tool to see it here."
            hint="Every result is saved on this device automatically."
            actionLabel="Choose a tool"
            onAction={() => navigation.navigate("Tabs", { screen: "Home" })}
          />
        }
      />
    </Screen>
  );
}
