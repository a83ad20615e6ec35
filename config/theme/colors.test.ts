import { DARK_COLORS, LIGHT_COLORS, SERIES_COLORS } from "./colors";

const TONE_SURFACES = [
  "successSurface",
  "warningSurface",
  "dangerSurface",
  "neutralSurface",
];

/** Each text colour with the backgrounds that it is used on. */
const TEXT_BACKGROUNDS = {
  textStrong: ["page", "card", "tint", ...TONE_SURFACES],
  textBody: ["page", "card", "tint", ...TONE_SURFACES],
  textMuted: ["page", "card"],
  link: ["page", "card", "tint", "selectedSegment"],
  success: ["card", "successSurface"],
  warning: ["card", "warningSurface"],
  danger: ["card", "tint", "dangerSurface"],
  neutral: ["card", "neutralSurface"],
  onBrand: [
    "header",
    "button",
    "dangerButton",
    "heroStart",
    "heroEnd",
    "toast",
  ],
  onBrandMuted: ["header", "heroStart", "heroEnd"],
  heroEnd: ["onBrand"],
  toastAction: ["toast"],
};

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("%s theme", (_name, colors) => {
  test.each(
    Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => [text, background]),
    ),
  )("%s on %s has a contrast of 4.5", (text, background) => {
    expect(
      calculateContrast(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...SERIES_COLORS, "chartAlert"])(
    "%s on a card has a contrast of 3",
    (color) => {
      expect(
        calculateContrast(colors[color], colors.card),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
