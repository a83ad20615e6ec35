import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from "@/config/theme/metrics";
import type { FishboneBranch } from "@/domain/report/charts/fishboneChart";
import { createThemedStyles } from "@/hooks/useColors";

export const SPINE_WIDTH = 4;
export const BONE_WIDTH = 2;
export const ARROW_SIZE = 16;

export function getBoneColor({
  causes,
}: FishboneBranch): "chartLine" | "chartMuted" {
  return causes.length > 0 ? "chartLine" : "chartMuted";
}

export function ProblemLabel({ problem }: { problem: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.problem}>
      <AppText
        variant="bodyStrong"
        color="onBrand"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {problem}
      </AppText>
    </View>
  );
}

export function BranchLabel({
  branch,
}: {
  branch: FishboneBranch;
}): ReactElement {
  const styles = useStyles();
  const isEmpty = branch.causes.length === 0;
  return (
    <View style={[styles.branch, isEmpty && styles.emptyBranch]}>
      <AppText
        variant="captionStrong"
        color={isEmpty ? "neutral" : "onBrand"}
        maxFontSizeMultiplier={1}
      >
        {branch.label}
      </AppText>
    </View>
  );
}

interface CauseLabelsProps {
  branch: FishboneBranch;
  align: "left" | "right";
  /** The space between the text and the edge at which the bone runs. */
  inset: number;
}

/** Each cause stands on a line that reaches the bone. */
export function CauseLabels({
  branch: { causes },
  align,
  inset,
}: CauseLabelsProps): ReactElement {
  const styles = useStyles();
  const padding =
    align === "left" ? { paddingLeft: inset } : { paddingRight: inset };
  if (causes.length === 0)
    return (
      <AppText variant="caption" align={align} style={[styles.text, padding]}>
        No causes yet
      </AppText>
    );
  return (
    <>
      {causes.map((cause, index) => (
        <AppText
          key={index}
          variant="label"
          align={align}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.text, styles.cause, padding]}
        >
          {cause}
        </AppText>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  problem: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.heroStart,
    borderRadius: RADIUS.tile,
  },
  branch: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.button,
    borderRadius: SPACING.sm,
  },
  emptyBranch: { backgroundColor: colors.neutralSurface },
  cause: { borderBottomWidth: 1, borderBottomColor: colors.chartFill },
  text: { paddingTop: 10, paddingBottom: SPACING.xs },
}));
