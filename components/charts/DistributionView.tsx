import { scaleLinear } from "d3-scale";
import { Fragment, type ReactElement } from "react";
import { Svg } from "react-native-svg";

import { listEvenlySpaced } from "@/domain/arrays";
import type { DistributionChart } from "@/domain/report/charts/distributionChart";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { X_AXIS_HEIGHT, XAxis } from "./axes";
import { clampLabelCenter, clampNumber } from "./labelLayout";
import {
  buildAreaPath,
  buildDotsPath,
  buildLinePath,
  type Point,
} from "./paths";
import { ChartText, Fill, Stroke, type ChartProps } from "./primitives";

const PLOT_TOP = 22;
const PLOT_BOTTOM = 160;
const MARKER_RADIUS = 5;
const POINT_COUNT = 121;
const MIN_AXIS_END = 4;

function formatMarkerLabel(
  { statistic, statisticLabel }: DistributionChart,
  axisEnd: number,
): string {
  if (Math.abs(statistic) <= axisEnd) return statisticLabel;
  return statistic < 0 ? `← ${statisticLabel}` : `${statisticLabel} →`;
}

export function DistributionView({
  chart,
  width,
}: ChartProps<DistributionChart>): ReactElement {
  const formatter = useNumberFormatter();
  const { calculateDensity, criticalValues, statistic } = chart;
  const baseAxisEnd = Math.max(MIN_AXIS_END, 1.4 * Math.abs(criticalValues[0]));
  // A distant statistic is pinned to the edge instead of flattening the curve.
  const axisEnd = clampNumber(
    1.1 * Math.abs(statistic),
    baseAxisEnd,
    2 * baseAxisEnd,
  );
  const x = scaleLinear(
    [-axisEnd, axisEnd],
    [MARKER_RADIUS, width - MARKER_RADIUS],
  ).clamp(true);
  const y = scaleLinear([0, calculateDensity(0)], [PLOT_BOTTOM, PLOT_TOP + 8]);
  const sampleCurve = (start: number, end: number): Point[] =>
    listEvenlySpaced(start, end, POINT_COUNT).map((value) => [
      x(value),
      y(calculateDensity(value)),
    ]);
  const curve = sampleCurve(-axisEnd, axisEnd);
  const markerLabel = formatMarkerLabel(chart, axisEnd);
  const ticks = [
    { position: x(0), label: "0" },
    ...criticalValues.map((value) => ({
      position: x(value),
      label: formatter.formatFixed(value, 2),
    })),
  ];
  return (
    <Svg width={width} height={PLOT_BOTTOM + X_AXIS_HEIGHT}>
      <Fill path={buildAreaPath(curve, PLOT_BOTTOM)} color="tint" />
      {criticalValues.map((value) => {
        const edge = Math.sign(value) * axisEnd;
        return (
          <Fragment key={value}>
            <Fill
              path={`M${x(value)} ${PLOT_TOP}V${PLOT_BOTTOM}H${x(edge)}V${PLOT_TOP}Z`}
              color="dangerSurface"
            />
            <Fill
              path={buildAreaPath(sampleCurve(value, edge), PLOT_BOTTOM)}
              color="bandPoor"
            />
            <Stroke
              path={`M${x(value)} ${PLOT_TOP}V${PLOT_BOTTOM}`}
              color="danger"
              isDashed
            />
          </Fragment>
        );
      })}
      <Stroke
        path={`M${x(-axisEnd)} ${PLOT_BOTTOM}H${x(axisEnd)}`}
        color="inputBorder"
      />
      <Stroke path={buildLinePath(curve)} color="chartLine" width={2} />
      <Stroke
        path={`M${x(statistic)} ${PLOT_TOP - 5}V${PLOT_BOTTOM}`}
        color="textStrong"
        width={2}
      />
      <Fill
        path={buildDotsPath([[x(statistic), PLOT_BOTTOM]], MARKER_RADIUS)}
        color="textStrong"
      />
      <ChartText
        x={clampLabelCenter(x(statistic), markerLabel, width)}
        y={7}
        color="textStrong"
        isBold
      >
        {markerLabel}
      </ChartText>
      <XAxis ticks={ticks} y={PLOT_BOTTOM} chartWidth={width} />
    </Svg>
  );
}
