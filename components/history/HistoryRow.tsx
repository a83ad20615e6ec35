import type { LucideIcon } from "lucide-react-native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactElement } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/AppText";
import { flexStyles } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import type { ColorName } from "@/config/theme/colors";
import { RADIUS, SPACING } from "@/config/theme/metrics";
import type { CalculationSummary } from "@/domain/history/calculation";
import { createThemedStyles, useColors } from "@/hooks/useColors";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { describeSummary, SummaryView } from "./SummaryView";

export type RowAction = "open" | "showMenu" | "rename" | "delete";

const SWIPE_ACTIONS: {
  name: RowAction;
  label: string;
  icon: LucideIcon;
  color: ColorName;
}[] = [
  { name: "rename", label: "Rename", icon: Pencil, color: "button" },
  { name: "delete", label: "Delete", icon: Trash, color: "dangerButton" },
];

interface HistoryRowProps {
  summary: CalculationSummary;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onAction: (action: RowAction, summary: CalculationSummary) => void;
}

export function HistoryRow({
  summary,
  isFirstOfDay,
  isLastOfDay,
  onAction,
}: HistoryRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useNumberFormatter();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // Screen readers use the row's accessibility actions and its menu button instead.
  function renderSwipeActions(): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {SWIPE_ACTIONS.map(({ name, label, icon, color }) => (
          <Touchable
            key={name}
            label={label}
            onPress={() => {
              swipeable.current?.close();
              onAction(name, summary);
            }}
            style={[
              flexStyles.center,
              styles.action,
              { backgroundColor: colors[color] },
            ]}
          >
            <Icon icon={icon} color="onBrand" />
            <AppText variant="tab" color="onBrand">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.frame,
        isFirstOfDay && styles.first,
        isLastOfDay && styles.last,
      ]}
    >
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableClose={() => (isSwiped.current = false)}
      >
        <View style={[flexStyles.row, styles.content]}>
          <Touchable
            label={describeSummary(summary, formatter)}
            accessibilityActions={SWIPE_ACTIONS.map(({ name, label }) => ({
              name,
              label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              onAction(
                SWIPE_ACTIONS.find(
                  ({ name }) => name === nativeEvent.actionName,
                )?.name ?? "open",
                summary,
              )
            }
            onPress={() => {
              if (!isSwiped.current) onAction("open", summary);
            }}
            style={styles.summary}
          >
            <SummaryView summary={summary} />
          </Touchable>
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${summary.title}`}
            onPress={() => onAction("showMenu", summary)}
          />
        </View>
      </Swipeable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: { backgroundColor: colors.card },
  summary: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.md },
  actions: { flexDirection: "row" },
  action: { gap: SPACING.xs, minWidth: 76, paddingHorizontal: SPACING.sm },
}));
