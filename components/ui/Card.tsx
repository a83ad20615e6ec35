import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/config/theme/metrics";
import type { Tone } from "@/domain/report/report";
import { createThemedStyles, useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Column, flexStyles, Row } from "./Flex";

interface CardProps {
  title?: string;
  subtitle?: string;
  /** A link button or icon button beside the title. */
  action?: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  action,
  tone,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useCardStyles();
  const colors = useColors();
  const toneStyle = tone && {
    backgroundColor: colors[`${tone}Surface`],
    borderColor: colors[`${tone}Border`],
  };
  return (
    <Column gap="md" style={[styles.surface, toneStyle, style]}>
      {title !== undefined && (
        <Column>
          <Row style={[flexStyles.spaceBetween, flexStyles.wrap]}>
            <AppText variant="title" role="heading" style={flexStyles.shrink}>
              {title}
            </AppText>
            {action && <Column style={styles.action}>{action}</Column>}
          </Row>
          {subtitle !== undefined && (
            <AppText variant="caption" style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </Column>
      )}
      {children}
    </Column>
  );
}

export const useCardStyles = createThemedStyles((colors) => ({
  surface: {
    padding: SPACING.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  // The action keeps its touch height without making the title row taller.
  action: { marginVertical: -SPACING.md },
  subtitle: { marginTop: 2 },
}));
