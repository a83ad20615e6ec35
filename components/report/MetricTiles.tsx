import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useCardStyles } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Grid } from "@/components/ui/Grid";
import { RADIUS } from "@/config/theme/metrics";
import type { Metric } from "@/domain/report/report";
import { useLayout, type Layout } from "@/hooks/useLayout";

/** The most characters that fit at metric size in a half-width tile, and in a third-width tile. */
const MAX_HALF_WIDTH_LENGTH = 6;
const MAX_THIRD_WIDTH_LENGTH = 3;
/** A longer value needs a row of its own even at the smaller size. */
const MAX_SHARED_ROW_LENGTH = 10;

function getColumnCount(
  metricCount: number,
  valueLength: number,
  layout: Layout,
): number {
  if (layout.isLargeText || valueLength > MAX_SHARED_ROW_LENGTH)
    return layout.isWideTablet ? 2 : 1;
  if (layout.isWideTablet) return Math.min(metricCount, 4);
  return metricCount === 3 && valueLength <= MAX_HALF_WIDTH_LENGTH ? 3 : 2;
}

export function MetricTiles({ metrics }: { metrics: Metric[] }): ReactElement {
  const cardStyles = useCardStyles();
  const layout = useLayout();
  const valueLength = Math.max(...metrics.map(({ value }) => value.length));
  const columnCount = getColumnCount(metrics.length, valueLength, layout);
  const maxLength =
    columnCount === 3 && !layout.isWideTablet
      ? MAX_THIRD_WIDTH_LENGTH
      : MAX_HALF_WIDTH_LENGTH;
  return (
    <Grid columnCount={columnCount}>
      {metrics.map(({ label, value, caption }) => (
        <Column
          key={label}
          accessible
          aria-label={`${label} ${value}, ${caption}`}
          style={[cardStyles.surface, styles.tile]}
        >
          <AppText
            variant="captionStrong"
            color="neutral"
            style={columnCount === 3 && styles.label}
          >
            {label}
          </AppText>
          <AppText variant={valueLength > maxLength ? "title" : "metric"}>
            {value}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </Column>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: 13, borderRadius: RADIUS.tile },
  label: { flexGrow: 1 },
});
