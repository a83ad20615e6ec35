import { scaleLinear } from "d3-scale";

import type { ControlChart } from "@/domain/report/charts/controlChart";
import { listFlaggedPointNumbers } from "@/domain/statistics/controlCharts";
import { findExtent } from "@/domain/statistics/descriptive";

import { estimateMaxTextWidth, separateLabels } from "./labelLayout";
import type { Point } from "./paths";
import type { Scale } from "./ticks";

export const PLOT_HEIGHT = 164;
export const LABEL_GAP = 8;
export const LABEL_LINE_HEIGHT = 13;
const PLOT_INSET = 8;

interface LimitLine {
  name: "UCL" | "CL" | "LCL";
  valueText: string;
  y: number;
  labelY: number;
}

export interface ControlChartLayout {
  /** Maps a point number to its position. */
  x: Scale;
  plotRight: number;
  /** UCL, CL and LCL, in that order. */
  limitLines: LimitLine[];
  points: Point[];
  flaggedPoints: Point[];
}

export function layOutControlChart(
  chart: ControlChart,
  width: number,
): ControlChartLayout {
  const { firstPointNumber } = chart;
  const limits = [
    { name: "UCL", value: chart.upperControlLimit },
    { name: "CL", value: chart.centerLine },
    { name: "LCL", value: chart.lowerControlLimit },
  ] as const;
  const { minimum, maximum } = findExtent([
    ...chart.points,
    chart.lowerControlLimit,
    chart.upperControlLimit,
  ]);
  const y = scaleLinear(
    [minimum, maximum],
    [PLOT_HEIGHT - LABEL_LINE_HEIGHT, LABEL_LINE_HEIGHT],
  );
  const labelCenters = separateLabels(
    limits.map(({ value }) => ({
      center: y(value),
      size: 2 * LABEL_LINE_HEIGHT + 4,
    })),
    -2,
    PLOT_HEIGHT + 2,
  );
  const limitLines = limits.map(({ name, value }, index) => ({
    name,
    valueText: chart.formatValue(value),
    y: y(value),
    labelY: labelCenters[index],
  }));

  const plotRight =
    width -
    LABEL_GAP -
    estimateMaxTextWidth(
      limitLines.flatMap(({ name, valueText }) => [name, valueText]),
    );
  const x = scaleLinear(
    [1, firstPointNumber + chart.points.length - 1],
    [PLOT_INSET, plotRight - PLOT_INSET],
  );
  const points = chart.points.map((value, index): Point => [
    x(firstPointNumber + index),
    y(value),
  ]);
  const flaggedPoints = listFlaggedPointNumbers(chart).map(
    (number) => points[number - firstPointNumber],
  );
  return { x, plotRight, limitLines, points, flaggedPoints };
}
