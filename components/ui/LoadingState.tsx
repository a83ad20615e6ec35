import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Card } from "./Card";

export function LoadingState({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <ActivityIndicator color={colors.link} aria-label={message} />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACING.xl },
});
