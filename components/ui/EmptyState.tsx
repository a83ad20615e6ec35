import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconTile } from "./IconTile";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({
  icon,
  title,
  hint,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={64} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {hint}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
