import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { SERIES_COLORS } from "@/config/theme/colors";
import { SPACING } from "@/config/theme/metrics";
import type { StackedBarChart } from "@/domain/report/charts/stackedBarChart";
import { calculateSum } from "@/domain/statistics/descriptive";
import { useColors } from "@/hooks/useColors";

import { Swatch } from "./Legend";

export function StackedBarView({
  chart: { segments },
}: {
  chart: StackedBarChart;
}): ReactElement {
  const colors = useColors();
  const total = calculateSum(segments.map(({ value }) => value));
  return (
    <Column gap="sm">
      <View style={styles.bar}>
        {segments.map(
          ({ label, value }, index) =>
            value > 0 && (
              <View
                key={label}
                style={{
                  flex: (100 * value) / total,
                  backgroundColor: colors[SERIES_COLORS[index]],
                }}
              />
            ),
        )}
      </View>
      {segments.map(({ label, valueText }, index) => (
        <Row key={label}>
          <Swatch color={SERIES_COLORS[index]} shape="dot" />
          <AppText variant="tableLabel" style={flexStyles.fill}>
            {label}
          </AppText>
          <AppText variant="dataStrong">{valueText}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 28,
    marginBottom: SPACING.xs,
    overflow: "hidden",
    borderRadius: SPACING.sm,
  },
});
