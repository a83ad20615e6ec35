import { isSameDay } from "date-fns/isSameDay";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, type ListRenderItemInfo } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { LoadingState } from "@/components/ui/LoadingState";
import { Notice } from "@/components/ui/Notice";
import { MAX_READING_WIDTH, SPACING } from "@/config/theme/metrics";
import { formatQuantity } from "@/domain/formatting/phrases";
import type { CalculationSummary } from "@/domain/history/calculation";
import {
  filterSummaries,
  type HistoryFilter,
} from "@/domain/history/filterSummaries";
import { useAppStore } from "@/hooks/useAppContext";
import { useForegroundTime } from "@/hooks/useForegroundTime";
import { useHistoryActions } from "@/hooks/useHistoryActions";
import { usePagePadding } from "@/hooks/useLayout";

import { formatDay } from "./formatDay";
import { HistoryFilters } from "./HistoryFilters";
import { HistoryRow, type RowAction } from "./HistoryRow";
import { RowEditor } from "./RowEditor";

const NO_FILTER: HistoryFilter = { query: "", toolId: null };

interface HistoryListProps {
  summaries: CalculationSummary[];
  emptyState: ReactElement;
  onOpen: (summary: CalculationSummary) => void;
}

function LoadStatus(): ReactElement | null {
  const { status, unreadableCount, loadHistory } = useAppStore(
    "history",
    (state) => state,
  );
  if (status === "loading")
    return <LoadingState message="Loading your results…" />;
  if (status === "failed") {
    return (
      <Notice
        tone="danger"
        title="History could not be loaded"
        message="Nothing has been deleted."
        action={{ label: "Retry", onPress: loadHistory }}
      />
    );
  }
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatQuantity(unreadableCount, "saved result")} can’t be read`}
      message="Nothing has been deleted. Updating Specline may help."
    />
  );
}

export function HistoryList({
  summaries,
  emptyState,
  onOpen,
}: HistoryListProps): ReactElement {
  const now = useForegroundTime();
  const { deleteCalculation } = useHistoryActions();
  const isReady = useAppStore("history", (state) => state.status === "ready");
  const paddingHorizontal = usePagePadding(MAX_READING_WIDTH);
  const [filter, setFilter] = useState(NO_FILTER);
  const [editor, setEditor] = useState<{
    summary: CalculationSummary;
    startsWithRename: boolean;
  } | null>(null);
  const matches = filterSummaries(summaries, filter);

  function handleAction(action: RowAction, summary: CalculationSummary): void {
    if (action === "open") onOpen(summary);
    else if (action === "delete") deleteCalculation(summary);
    else setEditor({ summary, startsWithRename: action === "rename" });
  }

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<CalculationSummary>): ReactElement {
    const isOnAnotherDay = (other: CalculationSummary | undefined): boolean =>
      !other || !isSameDay(other.updatedAt, item.updatedAt);
    const isFirstOfDay = isOnAnotherDay(matches[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <AppText variant="overline" role="heading" style={styles.day}>
            {formatDay(item.updatedAt, now)}
          </AppText>
        )}
        <HistoryRow
          summary={item}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={isOnAnotherDay(matches[index + 1])}
          onAction={handleAction}
        />
      </>
    );
  }

  return (
    <>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal,
          paddingVertical: SPACING.lg,
        }}
        ListHeaderComponent={
          <Column gap="md">
            <LoadStatus />
            {summaries.length === 0 && isReady && emptyState}
            {summaries.length > 0 && (
              <HistoryFilters
                summaries={summaries}
                filter={filter}
                onChange={setFilter}
              />
            )}
            {summaries.length > 0 && matches.length === 0 && (
              <EmptyState
                icon={SearchX}
                title="No results match"
                hint="Try another title or tool."
                actionLabel="Clear search"
                onAction={() => setFilter(NO_FILTER)}
              />
            )}
          </Column>
        }
      />
      {editor && <RowEditor {...editor} onClose={() => setEditor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: 20, marginBottom: SPACING.sm },
});
