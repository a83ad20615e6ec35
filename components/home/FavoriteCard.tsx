import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { useCardStyles } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import type { CalculationSummary } from "@/domain/history/calculation";
import { formatHeadline } from "@/domain/report/headline";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

interface FavoriteCardProps {
  summary: CalculationSummary;
  onPress: () => void;
}

export function FavoriteCard({
  summary: { title, headline, badge },
  onPress,
}: FavoriteCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const headlineText = formatHeadline(headline, useNumberFormatter());
  return (
    <Touchable
      label={`${title}, ${headlineText}, ${badge.label}`}
      onPress={onPress}
      style={[cardStyles.surface, styles.card]}
    >
      <AppText variant="caption" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="title">{headlineText}</AppText>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "flex-start",
    gap: SPACING.xs,
    minWidth: 160,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    boxShadow: "none",
  },
  title: { maxWidth: 220 },
});
