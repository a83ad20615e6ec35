import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";

import { HistoryList } from "@/components/history/HistoryList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useAppStore } from "@/hooks/useAppContext";

import { useAppNavigation } from "../navigation/routes";
import { useToolNavigation } from "../navigation/useToolNavigation";

export function FavoritesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { openSavedResult } = useToolNavigation();
  const summaries = useAppStore("history", (state) => state.summaries);
  return (
    <Screen>
      <Header title="Favorites" />
      <HistoryList
        summaries={summaries.filter(({ isFavorite }) => isFavorite)}
        onOpen={openSavedResult}
        emptyState={
          <EmptyState
            icon={Star}
            title="Nothing starred yet"
            hint="Tap the star on a result to keep it close at hand."
            actionLabel="Open History"
            onAction={() => navigation.navigate("Tabs", { screen: "History" })}
          />
        }
      />
    </Screen>
  );
}
