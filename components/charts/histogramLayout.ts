import { scaleLinear } from "d3-scale";

import { listEvenlySpaced } from "@/domain/arrays";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type {
  HistogramChart,
  NormalCurve,
} from "@/domain/report/charts/histogramChart";
import type { Bins } from "@/domain/statistics/binning";
import { calculateSum, findExtent } from "@/domain/statistics/descriptive";
import { calculateNormalDensity } from "@/domain/statistics/normalDistribution";

import { measureYAxisWidth } from "./axes";
import { buildBarsPath, buildLinePath, type Point } from "./paths";
import { createTicks, type Scale, type Tick } from "./ticks";

export const PLOT_TOP = 36;
export const PLOT_BOTTOM = 186;
const HEADROOM = 10;
const AXIS_MARGIN_RATIO = 0.08;
const CURVE_HALF_WIDTH_SIGMAS = 3.5;
const CURVE_POINT_COUNT = 61;
const MIN_BAR_SIZE = 2;

interface HistogramLayout {
  x: Scale;
  plotLeft: number;
  countTicks: Tick[];
  barsPath: string;
  curvePaths: string[];
}

/** Returns (value, expected count per bin) pairs. */
function sampleCurve({ mean, sigma }: NormalCurve, bins: Bins): Point[] {
  const area = calculateSum(bins.frequencies) * bins.width;
  const halfWidth = CURVE_HALF_WIDTH_SIGMAS * sigma;
  return listEvenlySpaced(
    mean - halfWidth,
    mean + halfWidth,
    CURVE_POINT_COUNT,
  ).map((value) => [value, area * calculateNormalDensity(value, mean, sigma)]);
}

function buildBinsPath(
  { start, width, frequencies }: Bins,
  x: Scale,
  y: Scale,
): string {
  const barWidth = Math.max(MIN_BAR_SIZE, x(start + width) - x(start) - 1.5);
  const bars = frequencies.map((frequency, index) => {
    const center = x(start + (index + 0.5) * width);
    return {
      left: center - barWidth / 2,
      right: center + barWidth / 2,
      top:
        frequency === 0
          ? PLOT_BOTTOM
          : Math.min(y(frequency), PLOT_BOTTOM - MIN_BAR_SIZE),
    };
  });
  return buildBarsPath(bars, PLOT_BOTTOM);
}

export function layOutHistogram(
  chart: HistogramChart,
  width: number,
  formatter: NumberFormatter,
): HistogramLayout {
  const { bins } = chart;
  const curves = chart.curves.map((curve) => sampleCurve(curve, bins));
  const curvePoints = curves.flat();

  const maxCount = Math.max(
    ...bins.frequencies,
    ...curvePoints.map(([, count]) => count),
  );
  const y = scaleLinear([0, maxCount], [PLOT_BOTTOM, PLOT_TOP + HEADROOM]);
  const countTicks = chart.hasCountAxis
    ? createTicks(y, 4, formatter, { isInteger: true })
    : [];
  const plotLeft = chart.hasCountAxis ? measureYAxisWidth(countTicks) : 0;

  const { minimum, maximum } = findExtent([
    bins.start,
    bins.start + bins.width * bins.frequencies.length,
    ...chart.markers.map(({ value }) => value),
    ...curvePoints.map(([value]) => value),
  ]);
  const margin = AXIS_MARGIN_RATIO * (maximum - minimum);
  const x = scaleLinear(
    [minimum - margin, maximum + margin],
    [plotLeft, width],
  );

  return {
    x,
    plotLeft,
    countTicks,
    barsPath: buildBinsPath(bins, x, y),
    curvePaths: curves.map((points) =>
      buildLinePath(points.map(([value, count]) => [x(value), y(count)])),
    ),
  };
}
