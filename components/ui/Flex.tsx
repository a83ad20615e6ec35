import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/config/theme/metrics";

interface FlexProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACING[gap] },
        isFlexible && flexStyles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  style,
  ...flexProps
}: FlexProps): ReactElement {
  return <Column {...flexProps} gap={gap} style={[flexStyles.row, style]} />;
}

export const flexStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: "wrap" },
  alignStart: { alignItems: "flex-start" },
  center: { alignItems: "center", justifyContent: "center" },
  spaceBetween: { justifyContent: "space-between" },
});
