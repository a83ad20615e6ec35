import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/config/theme/metrics";
import { createThemedStyles } from "@/hooks/useColors";

import { Card } from "./Card";

interface ListProps {
  children: ReactNode;
}

export function DividedList({ children }: ListProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

export function ListCard({ children }: ListProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  card: { paddingVertical: SPACING.xs },
}));
