import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import { NumberTag } from "@/components/ui/NumberTag";
import type {
  ParetoBar,
  ParetoChart,
} from "@/domain/report/charts/paretoChart";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { measureYAxisWidth, X_AXIS_HEIGHT, XAxis, YAxis } from "./axes";
import { buildBarsPath, buildLinePath, type Point } from "./paths";
import {
  ChartText,
  Fill,
  HollowDots,
  Stroke,
  type ChartProps,
} from "./primitives";
import { createOrdinalTicks, createTicks } from "./ticks";

const PLOT_TOP = 8;
const PLOT_BOTTOM = 190;
const PERCENT_AXIS_WIDTH = 38;
const BAR_WIDTH_RATIO = 0.84;
const MAX_BAR_WIDTH = 72;
const MIN_MARKER_SPACING = 10;
const MAX_NAMED_BAR_COUNT = 10;
/** The count axis ends at the total, unless that would flatten the tallest bar below this share of the plot. */
const MIN_TALLEST_BAR_FRACTION = 0.3;

function ParetoPlot({
  chart: { bars, totalCount },
  width,
}: ChartProps<ParetoChart>): ReactElement {
  const formatter = useNumberFormatter();
  const countY = scaleLinear(
    [0, Math.min(totalCount, bars[0].count / MIN_TALLEST_BAR_FRACTION)],
    [PLOT_BOTTOM, PLOT_TOP],
  );
  const percentY = scaleLinear([0, 100], [PLOT_BOTTOM, PLOT_TOP]);
  const countTicks = createTicks(countY, 4, formatter, { isInteger: true });
  const plotLeft = measureYAxisWidth(countTicks);
  const plotRight = width - PERCENT_AXIS_WIDTH;
  const x = scaleLinear([0.5, bars.length + 0.5], [plotLeft, plotRight]);
  const spacing = x(2) - x(1);
  const halfWidth = Math.min(MAX_BAR_WIDTH, BAR_WIDTH_RATIO * spacing) / 2;
  const shapes = bars.map(({ count, isHighlighted }, index) => ({
    left: x(index + 1) - halfWidth,
    right: x(index + 1) + halfWidth,
    top: countY(count),
    isHighlighted,
  }));
  const points = bars.map(({ cumulativePercent }, index): Point => [
    x(index + 1),
    percentY(cumulativePercent),
  ]);
  return (
    <Svg width={width} height={PLOT_BOTTOM + X_AXIS_HEIGHT}>
      <YAxis ticks={countTicks} left={plotLeft} right={plotRight} />
      <Fill
        path={buildBarsPath(
          shapes.filter(({ isHighlighted }) => isHighlighted),
          PLOT_BOTTOM,
        )}
        color="chartLine"
      />
      <Fill
        path={buildBarsPath(
          shapes.filter(({ isHighlighted }) => !isHighlighted),
          PLOT_BOTTOM,
        )}
        color="chartMuted"
      />
      <Stroke
        path={`M${plotLeft} ${percentY(80)}H${plotRight}`}
        color="warning"
        isDashed
      />
      <ChartText x={width} y={percentY(80)} anchor="end" color="warning" isBold>
        80%
      </ChartText>
      <Stroke path={buildLinePath(points)} color="textStrong" width={1.75} />
      {spacing >= MIN_MARKER_SPACING && (
        <HollowDots points={points} radius={3} color="textStrong" />
      )}
      <ChartText
        x={width}
        y={percentY(100)}
        anchor="end"
        color="textStrong"
        isBold
      >
        100%
      </ChartText>
      <XAxis
        ticks={createOrdinalTicks(x, bars.length)}
        y={PLOT_BOTTOM}
        chartWidth={width}
      />
    </Svg>
  );
}

/** Names the numbered bars in wrapping text, which stays readable at any length. */
function BarNames({ bars }: { bars: ParetoBar[] }): ReactElement {
  const formatter = useNumberFormatter();
  const omittedCount = bars.length - MAX_NAMED_BAR_COUNT;
  return (
    <>
      {bars
        .slice(0, MAX_NAMED_BAR_COUNT)
        .map(({ category, count, isHighlighted }, index) => (
          <Row key={category} style={flexStyles.alignStart}>
            <NumberTag number={index + 1} />
            <AppText
              variant={isHighlighted ? "bodyStrong" : "body"}
              style={flexStyles.fill}
            >
              {category}
            </AppText>
            <AppText variant={isHighlighted ? "dataStrong" : "data"}>
              {formatter.formatCount(count)}
            </AppText>
          </Row>
        ))}
      {omittedCount > 0 && (
        <AppText variant="caption">{`The other ${omittedCount} are under “All categories”.`}</AppText>
      )}
    </>
  );
}

export function ParetoView({
  chart,
  width,
}: ChartProps<ParetoChart>): ReactElement {
  return (
    <Column gap="sm">
      <ParetoPlot chart={chart} width={width} />
      <BarNames bars={chart.bars} />
    </Column>
  );
}
