import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";

import { AppText } from "./AppText";
import { Column, flexStyles } from "./Flex";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** A "navigation" row shows a chevron. */
  kind?: "navigation" | "action" | "destructive";
  isDisabled?: boolean;
  onPress: () => void;
}

export function ListRow({
  icon,
  title,
  detail,
  kind = "navigation",
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const isDestructive = kind === "destructive";
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[flexStyles.row, styles.row]}
    >
      <IconTile
        icon={icon}
        color={isDestructive ? "danger" : "link"}
        background={isDestructive ? "dangerSurface" : "tint"}
      />
      <Column isFlexible>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? "danger" : "textStrong"}
        >
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </Column>
      {kind === "navigation" && <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.md },
});
