import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "@/config/theme/metrics";
import type { Tone } from "@/domain/report/report";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { flexStyles, Row } from "./Flex";
import { Icon } from "./Icon";

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleX,
  neutral: Info,
};

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Omits the pill, for use in a list row. */
  isInline?: boolean;
}

export function Badge({
  label,
  tone,
  icon,
  isInline = false,
}: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      style={[
        flexStyles.shrink,
        !isInline && [
          styles.pill,
          { backgroundColor: colors[`${tone}Surface`] },
        ],
      ]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={tone} size={14} />
      <AppText
        variant={isInline ? "captionStrong" : "badge"}
        color={tone}
        style={flexStyles.shrink}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
