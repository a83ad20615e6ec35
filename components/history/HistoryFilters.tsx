import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Input } from "@/components/forms/Input";
import { Carousel } from "@/components/ui/Carousel";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { SPACING } from "@/config/theme/metrics";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import type { CalculationSummary } from "@/domain/history/calculation";
import type { HistoryFilter } from "@/domain/history/filterSummaries";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import { TOOL_IDS } from "@/domain/tools/toolId";

interface HistoryFiltersProps {
  summaries: CalculationSummary[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({
  summaries,
  filter,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const usedToolIds = new Set(summaries.map(({ toolId }) => toolId));
  const toolIds = TOOL_IDS.filter(
    (toolId) => usedToolIds.has(toolId) || toolId === filter.toolId,
  );
  return (
    <>
      <View style={styles.search}>
        <Input
          kind="text"
          label="Search by title"
          placeholder="Search by title"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          maxLength={MAX_TITLE_LENGTH}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          onNext={Keyboard.dismiss}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon icon={Search} color="textMuted" size={18} />
        </View>
      </View>
      <Carousel>
        {[null, ...toolIds].map((toolId) => (
          <Chip
            key={toolId ?? "all"}
            label={toolId === null ? "All" : TOOL_CATALOG[toolId].name}
            isSelected={toolId === filter.toolId}
            onPress={() => onChange({ ...filter, toolId })}
          />
        ))}
      </Carousel>
    </>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: "center" },
  input: { paddingLeft: 38 },
  icon: { position: "absolute", left: SPACING.md, pointerEvents: "none" },
});
