import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from "@/config/theme/metrics";
import { useColors } from "@/hooks/useColors";
import { useLayout, usePagePadding } from "@/hooks/useLayout";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { IconButton } from "./IconButton";

interface HeaderProps {
  title: string;
  subtitle?: string;
  logo?: ReactNode;
  onBack?: () => void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  logo,
  onBack,
  children,
}: HeaderProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const paddingHorizontal = usePagePadding();
  const padding = useLayout().isShort ? SPACING.xs : SPACING.md;
  return (
    <Row
      gap="md"
      style={{
        backgroundColor: colors.header,
        minHeight: top + MIN_TOUCH_SIZE + 2 * padding,
        paddingHorizontal,
        paddingTop: top + padding,
        paddingBottom: padding,
      }}
    >
      {onBack && (
        <IconButton
          variant="header"
          icon={ChevronLeft}
          label="Back"
          onPress={onBack}
        />
      )}
      {logo}
      <Column isFlexible>
        <AppText
          variant={onBack ? "title" : "screenTitle"}
          color="onBrand"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="onBrandMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}
