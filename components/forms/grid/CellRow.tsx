import X from "lucide-react-native/icons/x";
import { memo, useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { flexStyles, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme/metrics";
import { capitalize } from "@/domain/formatting/phrases";
import type { CellPosition } from "@/domain/parsing/cellGrid";

import { Input, type InputProps } from "../Input";

export const CELL_MARGIN = 2;

export interface GridColumn {
  kind: InputProps["kind"];
  /** Heads the column and follows the row's name in the accessibility label; omitted for a single column. */
  name?: string;
  /** The width relative to other columns; defaults to 1. */
  flex?: number;
}

interface CellRowProps {
  rowIndex: number;
  rowNoun: string;
  cells: string[];
  columns: GridColumn[];
  /** When set, the cells wrap at full width below the row's name. */
  cellsPerLine?: number;
  invalidColumnIndices?: number[];
  /** Each new object focuses its cell. */
  focusRequest: CellPosition | null;
  onChangeCell: (position: CellPosition, text: string) => void;
  onNext: (position: CellPosition) => void;
  onRemoveRow?: (rowIndex: number) => void;
}

export const CellRow = memo(function CellRow({
  rowIndex,
  rowNoun,
  cells,
  columns,
  cellsPerLine,
  invalidColumnIndices,
  focusRequest,
  onChangeCell,
  onNext,
  onRemoveRow,
}: CellRowProps): ReactElement {
  const requestedInput = useRef<TextInput>(null);
  useEffect(() => requestedInput.current?.focus(), [focusRequest]);

  const rowName = `${rowNoun} ${rowIndex + 1}`;
  const removeButton = onRemoveRow && (
    <View style={styles.removeButton}>
      <IconButton
        icon={X}
        label={`Delete ${rowName.toLowerCase()}`}
        onPress={() => onRemoveRow(rowIndex)}
      />
    </View>
  );
  const inputs = columns.map(({ name, flex = 1, kind }, columnIndex) => (
    <View
      key={columnIndex}
      style={[
        styles.cell,
        cellsPerLine
          ? { width: `${Math.floor(1000 / cellsPerLine) / 10}%` }
          : { flex },
      ]}
    >
      <Input
        kind={kind}
        placeholder={cellsPerLine && name ? capitalize(name) : undefined}
        ref={
          focusRequest?.columnIndex === columnIndex ? requestedInput : undefined
        }
        label={name ? `${rowName}, ${name}` : rowName}
        value={cells[columnIndex] ?? ""}
        isInvalid={invalidColumnIndices?.includes(columnIndex)}
        onChangeText={(text) => onChangeCell({ rowIndex, columnIndex }, text)}
        onNext={() => onNext({ rowIndex, columnIndex })}
        style={[
          styles.input,
          (cellsPerLine !== undefined || columns.length > 2) &&
            styles.denseInput,
        ]}
      />
    </View>
  ));

  if (cellsPerLine !== undefined) {
    return (
      <View>
        <Row style={[flexStyles.spaceBetween, styles.heading]}>
          <AppText variant="label">{rowName}</AppText>
          {removeButton}
        </Row>
        <View style={[flexStyles.row, flexStyles.wrap]}>{inputs}</View>
      </View>
    );
  }
  return (
    <View style={flexStyles.row}>
      <AppText variant="data" color="textMuted" style={styles.rowNumber}>
        {rowIndex + 1}
      </AppText>
      {inputs}
      {removeButton}
    </View>
  );
});

export function ColumnHeaders({
  rowNoun,
  columns,
  onRemoveRow,
}: Pick<CellRowProps, "rowNoun" | "columns" | "onRemoveRow">): ReactElement {
  return (
    <View
      aria-hidden
      style={[flexStyles.row, onRemoveRow && styles.removableHeaders]}
    >
      <AppText variant="caption" style={styles.rowNumber}>
        {rowNoun}
      </AppText>
      {columns.map(({ name = "", flex = 1 }, index) => (
        <AppText key={index} variant="caption" align="center" style={{ flex }}>
          {capitalize(name)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_MARGIN },
  input: { minHeight: MIN_TOUCH_SIZE },
  denseInput: { paddingHorizontal: 2, fontSize: 14, textAlign: "center" },
  heading: { marginBottom: -SPACING.xs },
  rowNumber: { minWidth: 28 },
  removableHeaders: { paddingRight: MIN_TOUCH_SIZE - SPACING.md },
  removeButton: { marginRight: -SPACING.md },
});
