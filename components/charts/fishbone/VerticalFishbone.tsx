import type { ReactElement } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";

import { SPACING } from "@/config/theme/metrics";
import { splitIntoChunks } from "@/domain/arrays";
import type {
  FishboneBranch,
  FishboneChart,
} from "@/domain/report/charts/fishboneChart";
import { createThemedStyles, useColors } from "@/hooks/useColors";

import { Fill, Stroke, type ChartProps } from "../primitives";
import {
  ARROW_SIZE,
  BONE_WIDTH,
  BranchLabel,
  CauseLabels,
  getBoneColor,
  ProblemLabel,
  SPINE_WIDTH,
} from "./labels";

const BONE_HEIGHT = 56;
/** Where the bone meets its label, from the outer edge. */
const BONE_INSET = 24;

function Branch({
  branch,
  side,
}: {
  branch: FishboneBranch;
  side: "left" | "right";
}): ReactElement {
  const styles = useStyles();
  const borderColor =
    useColors()[branch.causes.length > 0 ? "chartLine" : "transparent"];
  return (
    <View
      style={[
        styles.branch,
        { alignItems: side === "left" ? "flex-start" : "flex-end" },
      ]}
    >
      <BranchLabel branch={branch} />
      <View style={[styles.causes, styles[side], { borderColor }]}>
        <CauseLabels branch={branch} align={side} inset={SPACING.sm} />
      </View>
    </View>
  );
}

export function VerticalFishbone({
  chart,
  width,
}: ChartProps<FishboneChart>): ReactElement {
  const styles = useStyles();
  const center = width / 2;
  return (
    <View style={styles.diagram}>
      <ProblemLabel problem={chart.problem} />
      <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
        <Fill
          path={`M${ARROW_SIZE / 2} 0L${ARROW_SIZE} ${ARROW_SIZE}H0Z`}
          color="textBody"
        />
      </Svg>
      <View style={{ width }}>
        {splitIntoChunks(chart.branches, 2).map(([left, right]) => (
          <View key={left.label}>
            <Svg width={width} height={BONE_HEIGHT}>
              <Stroke
                path={`M${center} 4L${BONE_INSET} ${BONE_HEIGHT + 1}`}
                color={getBoneColor(left)}
                width={BONE_WIDTH}
              />
              <Stroke
                path={`M${center} 4L${width - BONE_INSET} ${BONE_HEIGHT + 1}`}
                color={getBoneColor(right)}
                width={BONE_WIDTH}
              />
            </Svg>
            <View style={styles.pair}>
              <Branch branch={left} side="left" />
              <Branch branch={right} side="right" />
            </View>
          </View>
        ))}
        <View style={[styles.spine, { left: center - SPINE_WIDTH / 2 }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  diagram: { alignItems: "center" },
  spine: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: SPINE_WIDTH,
    backgroundColor: colors.textBody,
  },
  pair: { flexDirection: "row", gap: SPACING.sm },
  branch: { flex: 1 },
  causes: { alignSelf: "stretch", marginHorizontal: SPACING.sm },
  left: { borderLeftWidth: BONE_WIDTH },
  right: { borderRightWidth: BONE_WIDTH },
}));
