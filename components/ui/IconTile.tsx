import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/config/theme/colors";
import { useColors } from "@/hooks/useColors";

import { flexStyles } from "./Flex";
import { Icon } from "./Icon";

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconTile({
  icon,
  size = 40,
  color = "link",
  background = "tint",
}: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        flexStyles.center,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
