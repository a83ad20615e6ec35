import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** Defined for a chip that is one option of a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color="link" size={16} />}
      <AppText variant="control" color={isSelected ? "onBrand" : "textStrong"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: MIN_TOUCH_SIZE + SPACING.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.button, borderColor: colors.button },
}));
