import type { ReactElement } from "react";

import { clampLabelCenter, estimateMaxTextWidth } from "./labelLayout";
import { ChartText, Stroke } from "./primitives";
import type { Tick } from "./ticks";

export const X_AXIS_HEIGHT = 22;
const LABEL_GAP = 6;

interface XAxisProps {
  ticks: Tick[];
  /** The bottom of the plot. */
  y: number;
  chartWidth: number;
}

export function XAxis({ ticks, y, chartWidth }: XAxisProps): ReactElement {
  return (
    <>
      {ticks.map(({ position, label }) => (
        <ChartText
          key={position}
          x={clampLabelCenter(position, label, chartWidth)}
          y={y + 13}
        >
          {label}
        </ChartText>
      ))}
    </>
  );
}

export function measureYAxisWidth(ticks: Tick[]): number {
  return estimateMaxTextWidth(ticks.map(({ label }) => label)) + LABEL_GAP;
}

interface YAxisProps {
  ticks: Tick[];
  left: number;
  right: number;
}

/** Draws a grid line from `left` to `right` for each tick, with its label before it. */
export function YAxis({ ticks, left, right }: YAxisProps): ReactElement {
  return (
    <>
      <Stroke
        path={ticks
          .map(({ position }) => `M${left} ${position}H${right}`)
          .join("")}
        color="border"
        isDashed
      />
      {ticks.map(({ position, label }) => (
        <ChartText
          key={position}
          x={left - LABEL_GAP}
          y={position}
          anchor="end"
        >
          {label}
        </ChartText>
      ))}
    </>
  );
}
