import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";
import { useLayout } from "@/hooks/useLayout";

import { Column } from "./Flex";

interface TwoColumnsProps {
  children: [ReactNode, ReactNode];
  /** The width of the second column relative to the first. */
  ratio?: number;
}

/** Puts two children side by side on tablets and stacks them on phones. Rotation keeps their state. */
export function TwoColumns({
  children: [first, second],
  ratio = 1,
}: TwoColumnsProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Column gap="md" style={isTablet && styles.row}>
      <Column gap="md" isFlexible={isTablet}>
        {first}
      </Column>
      <Column gap="md" style={isTablet && { flex: ratio }}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    columnGap: SPACING.lg,
  },
});
