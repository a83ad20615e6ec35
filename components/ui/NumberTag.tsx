import type { ReactElement } from "react";
import { View } from "react-native";

import { SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { AppText } from "./AppText";

/** A step number, rank or count on a tinted square. */
export function NumberTag({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="captionStrong" color="link" align="center">
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    minWidth: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    backgroundColor: colors.tint,
    borderRadius: SPACING.sm,
  },
}));
