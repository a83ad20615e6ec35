import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/Button";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

interface HeroCardProps {
  onNewStudy: () => void;
  onTrySample: () => void;
}

export function HeroCard({
  onNewStudy,
  onTrySample,
}: HeroCardProps): ReactElement {
  const colors = useColors();
  const { isTablet, isCompact } = useLayout();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[flexStyles.row, styles.card, isTablet && styles.tabletCard]}
    >
      <Column isFlexible gap="lg">
        <Row>
          <Column isFlexible gap="xs">
            <AppText
              variant={isTablet ? "metric" : "screenTitle"}
              color="onBrand"
              role="heading"
            >
              Is your process capable?
            </AppText>
            <AppText color="onBrandMuted">Cp/Cpk, in plain words.</AppText>
          </Column>
          {!isTablet && (
            <BrandMark width={isCompact ? 72 : 108} strokeWidth={2} />
          )}
        </Row>
        <Row gap="md" style={[flexStyles.wrap, styles.actions]}>
          <Button
            variant="brandPrimary"
            label="New study"
            onPress={onNewStudy}
            style={styles.button}
          />
          <Button
            variant="brandSecondary"
            label="Try a sample"
            onPress={onTrySample}
            style={styles.button}
          />
        </Row>
      </Column>
      {isTablet && <BrandMark width={190} strokeWidth={1.4} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADIUS.sheet },
  tabletCard: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xl },
  actions: { maxWidth: 400 },
  button: { flexGrow: 1 },
});
