import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/config/theme/colors";
import { useColors } from "@/hooks/useColors";

interface IconProps {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color,
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size}
        fill={isFilled ? colors[color] : "none"}
      />
    </View>
  );
}
