import { Fragment, type ReactElement } from "react";
import { Svg } from "react-native-svg";

import type { ColorName } from "@/config/theme/colors";
import type {
  HistogramChart,
  HistogramMarker,
  HistogramMarkerKind,
  NormalCurve,
} from "@/domain/report/charts/histogramChart";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { X_AXIS_HEIGHT, XAxis, YAxis } from "./axes";
import { layOutHistogram, PLOT_BOTTOM, PLOT_TOP } from "./histogramLayout";
import { estimateMaxTextWidth, separateLabels } from "./labelLayout";
import { Legend } from "./Legend";
import { ChartText, Fill, Stroke, type ChartProps } from "./primitives";
import { createHorizontalTicks, type Scale } from "./ticks";

const LABEL_GAP = 8;

const MARKER_STYLES: Record<
  HistogramMarkerKind,
  { name: string; color: ColorName; isDashed: boolean }
> = {
  lowerLimit: { name: "LSL", color: "danger", isDashed: false },
  upperLimit: { name: "USL", color: "danger", isDashed: false },
  target: { name: "Target", color: "success", isDashed: true },
  mean: { name: "Mean", color: "textStrong", isDashed: true },
};

function getCurveColor({ isDashed }: NormalCurve): ColorName {
  return isDashed ? "textStrong" : "chartLine";
}

function buildOutOfSpecPath(markers: HistogramMarker[], x: Scale): string {
  const [left, right] = x.range();
  return markers
    .filter(({ kind }) => kind === "lowerLimit" || kind === "upperLimit")
    .map(
      ({ kind, value }) =>
        `M${x(value)} ${PLOT_TOP}V${PLOT_BOTTOM}H${kind === "lowerLimit" ? left : right}V${PLOT_TOP}Z`,
    )
    .join("");
}

function Markers({
  markers,
  x,
  width,
}: {
  markers: HistogramMarker[];
  x: Scale;
  width: number;
}): ReactElement {
  const sortedMarkers = [...markers].sort(
    (first, second) => first.value - second.value,
  );
  const labelCenters = separateLabels(
    sortedMarkers.map(({ kind, value, valueText }) => ({
      center: x(value),
      size:
        estimateMaxTextWidth([MARKER_STYLES[kind].name, valueText]) + LABEL_GAP,
    })),
    0,
    width,
  );
  return (
    <>
      {sortedMarkers.map(({ kind, value, valueText }, index) => {
        const { name, color, isDashed } = MARKER_STYLES[kind];
        const labelX = labelCenters[index];
        return (
          <Fragment key={kind}>
            <ChartText x={labelX} y={7} color={color} isBold>
              {name}
            </ChartText>
            <ChartText x={labelX} y={21} color={color}>
              {valueText}
            </ChartText>
            <Stroke
              path={`M${labelX} ${PLOT_TOP - 6}L${x(value)} ${PLOT_TOP}V${PLOT_BOTTOM}`}
              color={color}
              width={1.5}
              isDashed={isDashed}
            />
          </Fragment>
        );
      })}
    </>
  );
}

export function HistogramView({
  chart,
  width,
}: ChartProps<HistogramChart>): ReactElement {
  const formatter = useNumberFormatter();
  const { markers, curves } = chart;
  const { x, plotLeft, countTicks, barsPath, curvePaths } = layOutHistogram(
    chart,
    width,
    formatter,
  );
  return (
    <>
      <Svg width={width} height={PLOT_BOTTOM + X_AXIS_HEIGHT}>
        <Fill path={buildOutOfSpecPath(markers, x)} color="dangerSurface" />
        <YAxis ticks={countTicks} left={plotLeft} right={width} />
        <Fill path={barsPath} color="chartFill" />
        <Stroke
          path={`M${plotLeft} ${PLOT_BOTTOM}H${width}`}
          color="inputBorder"
        />
        {curves.map((curve, index) => (
          <Stroke
            key={curve.label}
            path={curvePaths[index]}
            color={getCurveColor(curve)}
            width={curve.isDashed ? 1.5 : 2}
            isDashed={curve.isDashed}
          />
        ))}
        <Markers markers={markers} x={x} width={width} />
        <XAxis
          ticks={createHorizontalTicks(x, formatter)}
          y={PLOT_BOTTOM}
          chartWidth={width}
        />
      </Svg>
      {curves.length > 0 && (
        <Legend
          items={curves.map((curve) => ({
            label: curve.label,
            color: getCurveColor(curve),
            shape: curve.isDashed ? "dashedLine" : "line",
          }))}
        />
      )}
    </>
  );
}
