import { scaleLinear } from "d3-scale";
import { curveMonotoneX } from "d3-shape";
import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import type { CurveChart } from "@/domain/report/charts/curveChart";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { measureYAxisWidth, X_AXIS_HEIGHT, XAxis, YAxis } from "./axes";
import { clampLabelCenter } from "./labelLayout";
import { buildAreaPath, buildLinePath, type Point } from "./paths";
import {
  ChartText,
  Fill,
  HollowDots,
  Stroke,
  type ChartProps,
} from "./primitives";
import { createHorizontalTicks, createTicks } from "./ticks";

const LABEL_Y = 7;
const PLOT_TOP = 28;
const PLOT_BOTTOM = 190;
const MARKER_RADIUS = 5;

export function CurveView({
  chart,
  width,
}: ChartProps<CurveChart>): ReactElement {
  const formatter = useNumberFormatter();
  const { marker } = chart;
  const y = scaleLinear([0, chart.yAxis.maximum], [PLOT_BOTTOM, PLOT_TOP]);
  const yTicks = createTicks(y, 4, formatter, chart.yAxis);
  const plotLeft = measureYAxisWidth(yTicks);
  const plotRight = width - 2 * MARKER_RADIUS;
  const x = scaleLinear(
    [chart.points[0][0], chart.points[chart.points.length - 1][0]],
    [plotLeft + MARKER_RADIUS, plotRight],
  );
  const points = chart.points.map(([pointX, pointY]): Point => [
    x(pointX),
    y(pointY),
  ]);
  return (
    <>
      <Svg width={width} height={PLOT_BOTTOM + X_AXIS_HEIGHT}>
        <Fill
          path={buildAreaPath(points, PLOT_BOTTOM, curveMonotoneX)}
          color="tint"
        />
        <YAxis ticks={yTicks} left={plotLeft} right={plotRight} />
        <Stroke
          path={buildLinePath(points, curveMonotoneX)}
          color="chartLine"
          width={2.5}
        />
        <Stroke
          path={`M${x(marker.x)} ${LABEL_Y + 9}V${PLOT_BOTTOM}`}
          color="textMuted"
          isDashed
        />
        <HollowDots
          points={[[x(marker.x), y(marker.y)]]}
          radius={MARKER_RADIUS}
          color="chartLine"
        />
        <ChartText
          x={clampLabelCenter(x(marker.x), marker.label, width)}
          y={LABEL_Y}
          color="textStrong"
          isBold
        >
          {marker.label}
        </ChartText>
        <XAxis
          ticks={createHorizontalTicks(x, formatter, chart.xAxis)}
          y={PLOT_BOTTOM}
          chartWidth={width}
        />
      </Svg>
      <AppText variant="caption" align="center">
        {chart.xTitle}
      </AppText>
    </>
  );
}
