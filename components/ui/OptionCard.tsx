import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { RADIUS, SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Column, flexStyles } from "./Flex";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface OptionCardProps {
  title: string;
  detail: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** One option of a choice that needs a line of explanation. */
export function OptionCard({
  title,
  detail,
  isSelected = false,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${title}, ${detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[flexStyles.row, styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? "link" : "textMuted"}
      />
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText
          variant="caption"
          color={isSelected ? "textBody" : "textMuted"}
        >
          {detail}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.link },
}));
