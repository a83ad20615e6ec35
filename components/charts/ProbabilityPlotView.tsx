import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import type { ProbabilityChart } from "@/domain/report/charts/probabilityChart";
import { sortAscending } from "@/domain/statistics/descriptive";
import {
  calculateNormalQuantile,
  calculateNormalScores,
} from "@/domain/statistics/normalDistribution";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { measureYAxisWidth, X_AXIS_HEIGHT, XAxis, YAxis } from "./axes";
import { buildDotsPath } from "./paths";
import { Fill, Stroke, type ChartProps } from "./primitives";
import { createHorizontalTicks } from "./ticks";

const PLOT_HEIGHT = 200;
const PLOT_INSET = 6;
const MIN_AXIS_Z = 2.5;
const PERCENT_TICKS = [1, 10, 50, 90, 99];

export function ProbabilityPlotView({
  chart,
  width,
}: ChartProps<ProbabilityChart>): ReactElement {
  const formatter = useNumberFormatter();
  const sortedValues = sortAscending(chart.values);
  const scores = calculateNormalScores(sortedValues.length);
  const maxZ = Math.max(MIN_AXIS_Z, -scores[0]);
  const lineStart = chart.mean - maxZ * chart.sigma;
  const lineEnd = chart.mean + maxZ * chart.sigma;

  const y = scaleLinear([-maxZ, maxZ], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const percentTicks = PERCENT_TICKS.map((percent) => ({
    position: y(calculateNormalQuantile(percent / 100)),
    label: `${percent}%`,
  }));
  const plotLeft = measureYAxisWidth(percentTicks);
  const x = scaleLinear(
    [
      Math.min(lineStart, sortedValues[0]),
      Math.max(lineEnd, sortedValues[sortedValues.length - 1]),
    ],
    [plotLeft + PLOT_INSET, width - PLOT_INSET],
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT + X_AXIS_HEIGHT}>
      <YAxis ticks={percentTicks} left={plotLeft} right={width} />
      <Fill
        path={buildDotsPath(
          scores.map((score, index) => [x(sortedValues[index]), y(score)]),
          2.5,
        )}
        color="chartLine"
      />
      <Stroke
        path={`M${x(lineStart)} ${y(-maxZ)}L${x(lineEnd)} ${y(maxZ)}`}
        color="textStrong"
      />
      <XAxis
        ticks={createHorizontalTicks(x, formatter)}
        y={PLOT_HEIGHT}
        chartWidth={width}
      />
    </Svg>
  );
}
