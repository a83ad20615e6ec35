export const CHART_FONT_SIZE = 11;

const NARROW_CHARACTERS = /[ijlI.,:;'’|!()\s]/;
const WIDE_CHARACTERS = /[mwMW%@]|[^\u0000-\u024F\u0370-\u04FF]/;

/** Advance widths of Inter in em, rounded up by character class. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.test(character)) return 0.34;
  if (WIDE_CHARACTERS.test(character)) return 1;
  return character === character.toLowerCase() ? 0.64 : 0.74;
}

/** SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string): number {
  return (
    [...text].reduce(
      (width, character) => width + estimateCharacterWidth(character),
      0,
    ) * CHART_FONT_SIZE
  );
}

export function estimateMaxTextWidth(texts: string[]): number {
  return Math.max(0, ...texts.map(estimateTextWidth));
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns the centre nearest to `x` at which `text` fits inside [0, chartWidth]. */
export function clampLabelCenter(
  x: number,
  text: string,
  chartWidth: number,
): number {
  const halfWidth = estimateTextWidth(text) / 2;
  return clampNumber(x, halfWidth, chartWidth - halfWidth);
}

interface LabelSpan {
  center: number;
  size: number;
}

/** Returns centres near those of the ascending `labels` at which none overlap or leave [minimum, maximum]. */
export function separateLabels(
  labels: LabelSpan[],
  minimum: number,
  maximum: number,
): number[] {
  let lowerBound = minimum;
  const centers = labels.map(({ center, size }) => {
    const shiftedCenter = Math.max(center, lowerBound + size / 2);
    lowerBound = shiftedCenter + size / 2;
    return shiftedCenter;
  });
  let upperBound = maximum;
  for (let index = labels.length - 1; index >= 0; index--) {
    centers[index] = Math.min(
      centers[index],
      upperBound - labels[index].size / 2,
    );
    upperBound = centers[index] - labels[index].size / 2;
  }
  return centers;
}
