import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { SPACING } from "@/config/theme/metrics";
import { listIndices, splitIntoChunks } from "@/domain/arrays";

import { Column, Row } from "./Flex";

interface GridProps {
  columnCount: number;
  gap?: keyof typeof SPACING;
  children: ReactNode;
}

/** Lays out `children` in columns of equal width. */
export function Grid({
  columnCount,
  gap = "md",
  children,
}: GridProps): ReactElement {
  return (
    <Column gap={gap}>
      {splitIntoChunks(Children.toArray(children), columnCount).map(
        (cells, rowIndex) => (
          <Row key={rowIndex} gap={gap} style={styles.row}>
            {listIndices(columnCount).map((columnIndex) => (
              <Column key={columnIndex} isFlexible>
                {cells[columnIndex]}
              </Column>
            ))}
          </Row>
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "stretch" } });
