import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { SPACING } from "@/config/theme/metrics";
import type { ControlChart } from "@/domain/report/charts/controlChart";
import { describePoint } from "@/domain/report/controlChartSections";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { X_AXIS_HEIGHT, XAxis } from "./axes";
import {
  LABEL_GAP,
  LABEL_LINE_HEIGHT,
  layOutControlChart,
  PLOT_HEIGHT,
  type ControlChartLayout,
} from "./controlChartLayout";
import { clampNumber } from "./labelLayout";
import { buildDotsPath, buildLinePath } from "./paths";
import {
  ChartText,
  Fill,
  HollowDots,
  Stroke,
  type ChartProps,
} from "./primitives";
import { createHorizontalTicks } from "./ticks";

/** Below this many pixels for each point, markers would merge into a band. */
const MIN_MARKER_SPACING = 6;
/** A drag selects points only once it is horizontal, which leaves vertical drags to the scroll view. */
const DRAG_THRESHOLD = 8;

function ControlPlot({
  layout,
  width,
}: {
  layout: ControlChartLayout;
  width: number;
}): ReactElement {
  const formatter = useNumberFormatter();
  const { x, plotRight, limitLines, points, flaggedPoints } = layout;
  const [upperLine, , lowerLine] = limitLines;
  const isDense = plotRight / points.length < MIN_MARKER_SPACING;
  const labelX = plotRight + LABEL_GAP;
  return (
    <>
      <Fill
        path={`M0 ${upperLine.y}H${plotRight}V${lowerLine.y}H0Z`}
        color="page"
      />
      {limitLines.map(({ name, valueText, y, labelY }) => {
        const color = name === "CL" ? "neutral" : "danger";
        return (
          <Fragment key={name}>
            <Stroke
              path={`M0 ${y}H${plotRight}L${labelX - 3} ${labelY}`}
              color={color}
              isDashed={name !== "CL"}
            />
            <ChartText
              x={labelX}
              y={labelY - LABEL_LINE_HEIGHT / 2}
              anchor="start"
              color={color}
              isBold
            >
              {name}
            </ChartText>
            <ChartText
              x={labelX}
              y={labelY + LABEL_LINE_HEIGHT / 2}
              anchor="start"
              color={color}
            >
              {valueText}
            </ChartText>
          </Fragment>
        );
      })}
      <Stroke
        path={buildLinePath(points)}
        color="chartLine"
        width={clampNumber((plotRight / points.length) * 0.6, 0.6, 1.75)}
      />
      {!isDense && <HollowDots points={points} radius={3} color="chartLine" />}
      <Fill
        path={buildDotsPath(flaggedPoints, isDense ? 3 : 4.5)}
        color="chartAlert"
      />
      <XAxis
        ticks={createHorizontalTicks(x, formatter, { isInteger: true })}
        y={PLOT_HEIGHT}
        chartWidth={width}
      />
    </>
  );
}

export function ControlChartView({
  chart,
  width,
}: ChartProps<ControlChart>): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const layout = layOutControlChart(chart, width);
  const selectedPoint =
    selectedIndex === null ? null : layout.points[selectedIndex];

  function selectNearestPoint({ x }: { x: number }): void {
    const index = Math.round(layout.x.invert(x)) - chart.firstPointNumber;
    setSelectedIndex(clampNumber(index, 0, chart.points.length - 1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).onEnd(selectNearestPoint),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <Svg width={width} height={PLOT_HEIGHT + X_AXIS_HEIGHT}>
            <ControlPlot layout={layout} width={width} />
            {selectedPoint && (
              <Stroke
                path={`M${selectedPoint[0]} 0V${PLOT_HEIGHT}${buildDotsPath([selectedPoint], 7)}`}
                color="textStrong"
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <AppText
        variant={selectedIndex === null ? "caption" : "captionStrong"}
        align="center"
        style={styles.readout}
      >
        {selectedIndex === null
          ? `Touch the chart to read a ${chart.pointNoun}.`
          : describePoint(chart, selectedIndex)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ readout: { marginTop: SPACING.xs } });
