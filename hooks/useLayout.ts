import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  BREAKPOINTS,
  MAX_CONTENT_WIDTH,
  SPACING,
} from "@/config/theme/metrics";

const LARGE_FONT_SCALE = 1.4;
const SHORT_WINDOW_HEIGHT = 500;

export interface Layout {
  /** Too narrow, for the current text size, to afford decoration. */
  isCompact: boolean;
  isTablet: boolean;
  isWideTablet: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: width / fontScale < BREAKPOINTS.phone,
    isTablet: width >= BREAKPOINTS.tablet,
    isWideTablet: width >= BREAKPOINTS.wideTablet,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}

/** Returns the horizontal padding that clears the safe area and centres content of `maxWidth`. */
export function usePagePadding(maxWidth: number = MAX_CONTENT_WIDTH): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return Math.max(
    isTablet ? SPACING.xxl : SPACING.lg,
    left,
    right,
    (width - maxWidth) / 2,
  );
}
