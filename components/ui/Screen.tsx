import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";
import { useLayout, usePagePadding } from "@/hooks/useLayout";

import { FadeIn } from "./FadeIn";

interface ContainerProps {
  maxWidth?: number;
  children: ReactNode;
}

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** The padded column of cards inside a scroll view. */
export function PageContent({
  maxWidth,
  children,
}: ContainerProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = usePagePadding(maxWidth);
  return (
    <FadeIn
      style={[
        styles.content,
        { paddingHorizontal, paddingBottom: SPACING.lg + bottom },
      ]}
    >
      {children}
    </FadeIn>
  );
}

export function ScrollPage(props: ContainerProps): ReactElement {
  return (
    <ScrollView>
      <PageContent {...props} />
    </ScrollView>
  );
}

/** The bar of actions at the bottom of a screen. */
export function Footer({ maxWidth, children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = usePagePadding(maxWidth);
  const paddingTop = useLayout().isShort ? SPACING.xs : SPACING.md;
  return (
    <View
      style={[
        styles.footer,
        {
          paddingHorizontal,
          paddingTop,
          paddingBottom: Math.max(paddingTop, bottom),
        },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: SPACING.md, paddingTop: SPACING.lg },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
