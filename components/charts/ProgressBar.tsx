import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/config/theme/colors";
import { RADIUS } from "@/config/theme/metrics";
import { createThemedStyles, useColors } from "@/hooks/useColors";

interface ProgressBarProps {
  percent: number;
  color: ColorName;
  thresholdPercents?: number[];
}

export function ProgressBar({
  percent,
  color,
  thresholdPercents = [],
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
      {thresholdPercents.map((threshold) => (
        <View
          key={threshold}
          style={[styles.threshold, { left: `${threshold}%` }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  threshold: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 1.5,
    backgroundColor: colors.textStrong,
  },
}));
