import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { flexStyles, Row } from "@/components/ui/Flex";
import type { ColorName } from "@/config/theme/colors";
import { SPACING } from "@/config/theme/metrics";

import { buildDotsPath } from "./paths";
import { Fill, Stroke } from "./primitives";

interface SwatchProps {
  color: ColorName;
  shape: "line" | "dashedLine" | "dot";
}

interface LegendItem extends SwatchProps {
  label: string;
}

export function Swatch({ color, shape }: SwatchProps): ReactElement {
  return shape === "dot" ? (
    <Svg width={10} height={10}>
      <Fill path={buildDotsPath([[5, 5]], 5)} color={color} />
    </Svg>
  ) : (
    <Svg width={18} height={10}>
      <Stroke
        path="M0 5H18"
        color={color}
        width={2}
        isDashed={shape === "dashedLine"}
      />
    </Svg>
  );
}

export function Legend({ items }: { items: LegendItem[] }): ReactElement {
  return (
    <Row gap="xs" style={[flexStyles.wrap, flexStyles.center, styles.legend]}>
      {items.map(({ label, color, shape }) => (
        <Row key={label} style={styles.item}>
          <Swatch color={color} shape={shape} />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: SPACING.sm },
  item: { marginHorizontal: SPACING.sm },
});
