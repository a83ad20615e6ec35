export const RADIUS = {
  control: 12,
  tile: 16,
  card: 20,
  sheet: 24,
  pill: 999,
} as const;
export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const BREAKPOINTS = {
  phone: 360,
  tablet: 768,
  wideTablet: 1024,
} as const;

export const MAX_CONTENT_WIDTH = 1400;
export const MAX_READING_WIDTH = 720;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
/** Caps text growth in bars, whose height is taken from the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
