import type { ComponentType, ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { BrandPanel } from "@/components/ui/BrandPanel";
import { Card } from "@/components/ui/Card";
import { Column, flexStyles } from "@/components/ui/Flex";
import { SPACING } from "@/config/theme/metrics";
import { useColors } from "@/hooks/useColors";
import { useLayout, usePagePadding } from "@/hooks/useLayout";

export interface PaneContent {
  title: string;
  body: string;
  Illustration: ComponentType;
}

export function OnboardingPane({
  title,
  body,
  Illustration,
  isCurrent,
}: PaneContent & { isCurrent: boolean }): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { isCompact, isShort } = useLayout();
  const pagePadding = usePagePadding();
  const isLandscape = width > height;
  const padding = isCompact || isShort ? SPACING.md : SPACING.xl;
  const halfStyle = [
    {
      paddingVertical: padding,
      paddingHorizontal: Math.max(padding, pagePadding),
    },
    isLandscape && styles.half,
  ];
  return (
    <View aria-hidden={!isCurrent} style={styles.pane}>
      <ScrollView
        style={{ width, backgroundColor: colors.card }}
        contentContainerStyle={[styles.grow, isLandscape && styles.landscape]}
      >
        <BrandPanel
          style={[
            flexStyles.center,
            styles.grow,
            halfStyle,
            { paddingTop: top + padding },
          ]}
        >
          <Card style={styles.card}>
            <Illustration />
          </Card>
        </BrandPanel>
        <Column
          gap="sm"
          style={[halfStyle, styles.text, !isCompact && styles.minHeightText]}
        >
          <AppText variant={isCompact ? "verdict" : "metric"} role="heading">
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { height: "100%" },
  grow: { flexGrow: 1 },
  landscape: { flexDirection: "row" },
  half: { width: "50%" },
  card: { width: "100%", maxWidth: 440 },
  text: { justifyContent: "center" },
  minHeightText: { minHeight: 220 },
});
