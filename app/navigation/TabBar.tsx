import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import Settings from "lucide-react-native/icons/settings";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { flexStyles } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import {
  MAX_BAR_FONT_SCALE,
  MAX_READING_WIDTH,
  RADIUS,
  SPACING,
} from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";
import { usePagePadding } from "@/hooks/useLayout";

// VoiceOver has no trait for "tab".
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TAB_ICONS: Record<string, LucideIcon> = {
  Home: House,
  History,
  Favorites: Star,
  Settings,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = usePagePadding(MAX_READING_WIDTH);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingHorizontal,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "link" : "textMuted";
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[flexStyles.center, styles.tab]}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon icon={TAB_ICONS[name]} color={color} size={22} />
            </View>
            <AppText
              variant="tab"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingTop: SPACING.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, gap: 2 },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.card,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.tint },
}));
