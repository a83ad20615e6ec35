import { arc } from "d3-shape";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Column, flexStyles, Row } from "@/components/ui/Flex";
import type { BarListChart } from "@/domain/report/charts/barListChart";

import { Fill } from "./primitives";
import { ProgressBar } from "./ProgressBar";

const RING_RADIUS = 60;
const RING_THICKNESS = 13;
const THRESHOLD_LABEL_WIDTH = 40;

function buildRingPath(percent: number): string {
  const buildArc = arc().cornerRadius(RING_THICKNESS / 2);
  return (
    buildArc({
      innerRadius: RING_RADIUS - RING_THICKNESS,
      outerRadius: RING_RADIUS,
      startAngle: 0,
      endAngle: (2 * Math.PI * percent) / 100,
    }) ?? ""
  );
}

function Ring({
  label,
  percent,
  valueText,
}: NonNullable<BarListChart["ring"]>): ReactElement {
  const size = 2 * RING_RADIUS;
  return (
    <View>
      <Svg
        width={size}
        height={size}
        viewBox={`${-RING_RADIUS} ${-RING_RADIUS} ${size} ${size}`}
      >
        <Fill path={buildRingPath(100)} color="border" />
        <Fill path={buildRingPath(percent)} color="chartLine" />
      </Svg>
      <View style={[StyleSheet.absoluteFill, flexStyles.center]}>
        <AppText variant="metric" maxFontSizeMultiplier={1}>
          {valueText}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function BarListView({
  chart: { bars, thresholdPercents, ring },
}: {
  chart: BarListChart;
}): ReactElement {
  return (
    <Row gap="xl" style={[flexStyles.wrap, flexStyles.center]}>
      {ring && <Ring {...ring} />}
      <Column isFlexible gap="md" style={styles.bars}>
        {bars.map(({ label, percent, valueText, isEmphasized }) => (
          <Column key={label} gap="xs">
            <Row>
              <AppText
                variant={isEmphasized ? "captionStrong" : "label"}
                style={flexStyles.fill}
              >
                {label}
              </AppText>
              <AppText variant="dataStrong">{valueText}</AppText>
            </Row>
            <ProgressBar
              percent={percent}
              color={isEmphasized ? "chartLine" : "chartFill"}
              thresholdPercents={thresholdPercents}
            />
          </Column>
        ))}
        {thresholdPercents.length > 0 && (
          <View style={styles.axis}>
            {thresholdPercents.map((threshold) => (
              <AppText
                key={threshold}
                variant="tab"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={1}
                style={[styles.thresholdLabel, { left: `${threshold}%` }]}
              >
                {`${threshold}%`}
              </AppText>
            ))}
          </View>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { minWidth: 170 },
  axis: { height: 8 },
  thresholdLabel: {
    position: "absolute",
    bottom: 0,
    width: THRESHOLD_LABEL_WIDTH,
    marginLeft: -THRESHOLD_LABEL_WIDTH / 2,
  },
});
