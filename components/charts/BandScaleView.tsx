import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { Circle, Rect, Svg } from "react-native-svg";

import type { ColorName } from "@/config/theme/colors";
import type {
  BandGrade,
  BandScaleChart,
} from "@/domain/report/charts/bandScaleChart";
import { useColors } from "@/hooks/useColors";

import { clampLabelCenter, estimateTextWidth } from "./labelLayout";
import { ChartText, Stroke, type ChartProps } from "./primitives";
import type { Scale } from "./ticks";

const HEIGHT = 48;
const MARKER_RADIUS = 7;
const MARKER_Y = 9;
const BAND_TOP = 20;
const BAND_HEIGHT = 10;
const LABEL_Y = 41;

const GRADE_COLORS: Record<BandGrade, ColorName> = {
  poor: "bandPoor",
  fair: "bandFair",
  good: "bandGood",
  best: "bandBest",
};

/** An end beyond the axis has no cap, which shows that the interval continues. */
function buildIntervalPath(lower: number, upper: number, x: Scale): string {
  const [minimum, maximum] = x.domain();
  const caps = [lower, upper]
    .filter((end) => end > minimum && end < maximum)
    .map((end) => `M${x(end)} ${MARKER_Y - 5}v10`);
  return `M${x(lower)} ${MARKER_Y}H${x(upper)}${caps.join("")}`;
}

function omitOverlappedTicks(
  ticks: BandScaleChart["ticks"],
  x: Scale,
): BandScaleChart["ticks"] {
  const emphasized = ticks.find(({ isEmphasized }) => isEmphasized);
  if (!emphasized) return ticks;
  return ticks.filter(
    (tick) =>
      tick === emphasized ||
      Math.abs(x(tick.value) - x(emphasized.value)) >
        estimateTextWidth(tick.label + emphasized.label) / 2,
  );
}

export function BandScaleView({
  chart,
  width,
}: ChartProps<BandScaleChart>): ReactElement {
  const colors = useColors();
  const { bands, interval } = chart;
  const x = scaleLinear(
    [bands[0].from, bands[bands.length - 1].to],
    [MARKER_RADIUS, width - MARKER_RADIUS],
  ).clamp(true);
  return (
    <Svg width={width} height={HEIGHT}>
      {bands.map(({ from, to, grade }) => (
        <Rect
          key={from}
          x={x(from) + 1}
          y={BAND_TOP}
          width={x(to) - x(from) - 2}
          height={BAND_HEIGHT}
          rx={BAND_HEIGHT / 2}
          fill={colors[GRADE_COLORS[grade]]}
        />
      ))}
      {interval && (
        <Stroke
          path={buildIntervalPath(interval.lower, interval.upper, x)}
          color="textStrong"
          width={2}
        />
      )}
      <Circle
        cx={x(chart.value)}
        cy={MARKER_Y}
        r={MARKER_RADIUS}
        fill={colors.textStrong}
        stroke={colors.card}
        strokeWidth={2}
      />
      {omitOverlappedTicks(chart.ticks, x).map(
        ({ value, label, isEmphasized }) => (
          <ChartText
            key={value}
            x={clampLabelCenter(x(value), label, width)}
            y={LABEL_Y}
            color={isEmphasized ? "textStrong" : "textMuted"}
            isBold={isEmphasized}
          >
            {label}
          </ChartText>
        ),
      )}
    </Svg>
  );
}
