import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";

import { SPACING } from "@/config/theme/metrics";
import type {
  FishboneBranch,
  FishboneChart,
} from "@/domain/report/charts/fishboneChart";
import { createThemedStyles } from "@/hooks/useColors";

import { Fill, Stroke } from "../primitives";
import {
  ARROW_SIZE,
  BONE_WIDTH,
  BranchLabel,
  CauseLabels,
  getBoneColor,
  ProblemLabel,
  SPINE_WIDTH,
} from "./labels";

/** The horizontal distance that a bone covers between its label and the spine. */
const BONE_RUN = 56;
const PROBLEM_WIDTH = 170;

function Branch({
  branch,
  isAboveSpine,
}: {
  branch: FishboneBranch;
  isAboveSpine: boolean;
}): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [labelY, spineY] = isAboveSpine ? [0, height] : [height, 0];
  const bonePath = `M0 ${labelY}L${BONE_RUN} ${spineY}`;
  return (
    <View style={[styles.branch, !isAboveSpine && styles.reversed]}>
      <View style={styles.label}>
        <BranchLabel branch={branch} />
      </View>
      <View
        style={styles.causes}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <CauseLabels
          branch={branch}
          align="right"
          inset={BONE_RUN + SPACING.xs}
        />
        <Svg width={BONE_RUN} height={height} style={styles.bone}>
          {/* The triangle covers each cause's line beyond the bone. */}
          <Fill path={`${bonePath}V${labelY}Z`} color="card" />
          <Stroke
            path={bonePath}
            color={getBoneColor(branch)}
            width={BONE_WIDTH}
          />
        </Svg>
      </View>
    </View>
  );
}

export function HorizontalFishbone({
  chart: { problem, branches },
}: {
  chart: FishboneChart;
}): ReactElement {
  const styles = useStyles();
  const [problemHeight, setProblemHeight] = useState(0);

  function renderSide(isAboveSpine: boolean): ReactElement {
    return (
      <View style={[styles.side, { minHeight: problemHeight / 2 }]}>
        {branches
          .filter((_, index) => (index % 2 === 0) === isAboveSpine)
          .map((branch) => (
            <Branch
              key={branch.label}
              branch={branch}
              isAboveSpine={isAboveSpine}
            />
          ))}
      </View>
    );
  }

  return (
    <View>
      {renderSide(true)}
      <View
        style={[
          styles.axis,
          { marginVertical: (SPINE_WIDTH - problemHeight) / 2 },
        ]}
        onLayout={({ nativeEvent }) =>
          setProblemHeight(Math.round(nativeEvent.layout.height))
        }
      >
        <View style={styles.spine} />
        <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
          <Fill
            path={`M0 0L${ARROW_SIZE} ${ARROW_SIZE / 2}L0 ${ARROW_SIZE}Z`}
            color="textBody"
          />
        </Svg>
        <View style={styles.problem}>
          <ProblemLabel problem={problem} />
        </View>
      </View>
      {renderSide(false)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  side: { flexDirection: "row", marginRight: PROBLEM_WIDTH + 2 * ARROW_SIZE },
  branch: { flex: 1 },
  reversed: { flexDirection: "column-reverse" },
  label: { alignSelf: "flex-end", alignItems: "center", width: 2 * BONE_RUN },
  causes: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    minHeight: 100,
    paddingBottom: SPACING.lg,
  },
  bone: { position: "absolute", top: 0, right: 0 },
  axis: { flexDirection: "row", alignItems: "center" },
  spine: { flex: 1, height: SPINE_WIDTH, backgroundColor: colors.textBody },
  problem: { width: PROBLEM_WIDTH },
}));
