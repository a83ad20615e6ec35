import type { TextStyle } from "react-native";

/** One family for each weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
} as const;

const { regular, medium, semibold, bold, extrabold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: {
    fontFamily: extrabold,
    fontSize: 46,
    lineHeight: 54,
    letterSpacing: -1.2,
  },
  displaySmall: {
    fontFamily: extrabold,
    fontSize: 34,
    lineHeight: 46,
    letterSpacing: -0.8,
  },
  metric: {
    fontFamily: extrabold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  screenTitle: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  verdict: {
    fontFamily: bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  title: {
    fontFamily: bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  tableLabel: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  data: {
    fontFamily: regular,
    fontSize: 14,
    lineHeight: 20,
    fontVariant: ["tabular-nums"],
  },
  dataStrong: {
    fontFamily: semibold,
    fontSize: 14,
    lineHeight: 20,
    fontVariant: ["tabular-nums"],
  },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  badge: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  tab: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The average width of a character in a figure at the "data" size. */
export const DATA_CHARACTER_WIDTH = 8.7;
