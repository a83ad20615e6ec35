import type { ScaleLinear } from "d3-scale";

import { countDataDecimals } from "@/domain/formatting/dataDecimals";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";

import { estimateMaxTextWidth } from "./labelLayout";

const TICK_SPACING = 56;
const MIN_LABEL_GAP = 12;

export type Scale = ScaleLinear<number, number>;

export interface Tick {
  position: number;
  label: string;
}

export interface TickFormat {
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
