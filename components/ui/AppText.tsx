import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "@/config/theme/colors";
import { TEXT_VARIANTS, type TextVariant } from "@/config/theme/typography";
import { useColors } from "@/hooks/useColors";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

const VARIANT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: "textBody",
  tableLabel: "textBody",
  data: "textBody",
  label: "textBody",
  caption: "textMuted",
  overline: "textMuted",
};

export function AppText({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const colorName = color ?? VARIANT_COLORS[variant] ?? "textStrong";
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        { color: colors[colorName], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(TEXT_VARIANTS);
