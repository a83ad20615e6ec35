import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { useColors } from "@/hooks/useColors";

/** The navy gradient behind a screen that has no header. */
export function BrandPanel(props: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.header, colors.heroStart]} {...props} />
  );
}
