import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { ColorName } from "@/config/theme/colors";
import {
  CONTROL_HEIGHT,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from "@/config/theme/metrics";
import { createThemedStyles, useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { flexStyles } from "./Flex";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onBrand",
  secondary: "textStrong",
  tinted: "link",
  danger: "onBrand",
  link: "link",
  brandPrimary: "heroEnd",
  brandSecondary: "onBrand",
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = "primary",
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.base, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && (
        <Icon icon={icon} color={color} size={variant === "link" ? 16 : 18} />
      )}
      <AppText
        variant={variant === "link" ? "control" : "bodyStrong"}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={flexStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.button },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  tinted: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.dangerButton },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, gap: SPACING.xs },
  brandPrimary: { backgroundColor: colors.onBrand },
  brandSecondary: { backgroundColor: colors.brandControl },
}));
