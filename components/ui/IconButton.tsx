import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, Ref } from "react";
import type { View } from "react-native";

import type { ColorName } from "@/config/theme/colors";
import { MIN_TOUCH_SIZE, RADIUS } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: "textMuted",
  filled: "textBody",
  header: "onBrand",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  ref?: Ref<View>;
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  ref,
  icon,
  label,
  onPress,
  variant = "plain",
  isIconFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.base, styles[variant]]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} isFilled={isIconFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  plain: {},
  filled: { backgroundColor: colors.neutralSurface },
  header: { backgroundColor: colors.brandControl },
}));
