import type { ScaleLinear } from "d3-scale";

import { listIndices } from "@/domain/arrays";
import { countDataDecimals } from "@/domain/formatting/dataDecimals";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";

import { estimateMaxTextWidth } from "./labelLayout";

const TICK_SPACING = 56;
const MIN_LABEL_GAP = 12;
const ORDINAL_STRIDES = [1, 2, 5, 10, 20, 50];

export type Scale = ScaleLinear<number, number>;

export interface Tick {
  position: number;
  label: string;
}

interface TickFormat {
  suffix?: string;
  isInteger?: boolean;
}

/** Returns about `tickCount` round values of `scale`, labelled with equal decimals. */
export function createTicks(
  scale: Scale,
  tickCount: number,
  formatter: NumberFormatter,
  { suffix = "", isInteger = false }: TickFormat = {},
): Tick[] {
  const values = scale
    .ticks(tickCount)
    .filter((value) => !isInteger || Number.isInteger(value));
  const decimals = countDataDecimals(values);
  const formatValue = isInteger ? formatter.formatCount : formatter.formatFixed;
  return values.map((value) => ({
    position: scale(value),
    label: formatValue(value, decimals) + suffix,
  }));
}

/** Returns as many ticks of a horizontal `scale` as fit without overlapping. */
export function createHorizontalTicks(
  scale: Scale,
  formatter: NumberFormatter,
  format?: TickFormat,
): Tick[] {
  const [left, right] = scale.range();
  const ticks = createTicks(
    scale,
    Math.max(3, (right - left) / TICK_SPACING),
    formatter,
    format,
  );
  if (ticks.length < 2) return ticks;
  const labelWidth = estimateMaxTextWidth(ticks.map(({ label }) => label));
  // A label at the edge moves inwards by up to half its width.
  const requiredSpacing = Math.max(
    labelWidth + MIN_LABEL_GAP,
    1.5 * labelWidth,
  );
  const stride = Math.ceil(
    requiredSpacing / (ticks[1].position - ticks[0].position),
  );
  return ticks.filter((_, index) => index % stride === 0);
}

/** Numbers the positions 1 to `count`, thinning the labels to a round stride when they do not fit. */
export function createOrdinalTicks(scale: Scale, count: number): Tick[] {
  const requiredStride =
    (estimateMaxTextWidth([String(count)]) + MIN_LABEL_GAP / 2) /
    (scale(2) - scale(1));
  const stride =
    ORDINAL_STRIDES.find((candidate) => candidate >= requiredStride) ?? count;
  return listIndices(Math.floor(count / stride))
    .map((index) => (index + 1) * stride)
    .map((number) => ({ position: scale(number), label: String(number) }));
}
