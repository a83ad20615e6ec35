import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { FadeIn } from "./FadeIn";
import { Column, Row } from "./Flex";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";

interface SheetProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Buttons below the content. Without them the header has a close button. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay position="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** For steps that share one Overlay: iOS cannot present a modal while it dismisses another. */
export function SheetPanel({
  icon,
  title,
  subtitle,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <FadeIn style={[styles.panel, { paddingBottom: SPACING.lg + bottom }]}>
      <Row gap="md">
        <IconTile icon={icon} size={44} />
        <Column isFlexible>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption">{subtitle}</AppText>
          )}
        </Column>
        {!footer && <IconButton icon={X} label="Close" onPress={onClose} />}
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer}
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    width: "100%",
    maxWidth: 600,
    padding: SPACING.lg,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md },
}));
