import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/config/theme/metrics";

import { AppText } from "./AppText";
import { Column } from "./Flex";

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });
