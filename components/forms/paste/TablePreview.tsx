import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { flexStyles } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { ColorName } from "@/config/theme/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme/metrics";
import { DATA_CHARACTER_WIDTH } from "@/config/theme/typography";
import { listIndices } from "@/domain/arrays";
import {
  getCell,
  type PastedTable,
  type TableCell,
  type TableSelection,
} from "@/domain/parsing/table/pastedTable";
import { createThemedStyles } from "@/hooks/useColors";

const LEADING_ROW_COUNT = 4;
const MAX_ROW_COUNT = 16;
const MAX_COLUMN_WIDTH = 140;

interface TablePreviewProps {
  table: PastedTable;
  selection: TableSelection;
  onChange: (selection: TableSelection) => void;
}

function toggleIndex(indices: number[], index: number): number[] {
  return indices.includes(index)
    ? indices.filter((other) => other !== index)
    : [...indices, index].sort((a, b) => a - b);
}

/** Returns the first rows, and each row that is left out or has an invalid cell. */
function listPreviewRows(
  { rows }: PastedTable,
  { rowIndices, columnIndices }: TableSelection,
): number[] {
  const selectedRows = new Set(rowIndices);
  return listIndices(rows.length)
    .filter(
      (index) =>
        index < LEADING_ROW_COUNT ||
        !selectedRows.has(index) ||
        columnIndices.some((column) => !rows[index][column]?.token),
    )
    .slice(0, MAX_ROW_COUNT);
}

function getCellColor({ token }: TableCell, isSelected: boolean): ColorName {
  if (!isSelected) return "textMuted";
  return token === null ? "danger" : "textStrong";
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      color={isChecked ? "link" : "textMuted"}
    />
  );
}

export function TablePreview({
  table,
  selection,
  onChange,
}: TablePreviewProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { rowIndices, columnIndices } = selection;
  const [initialRowIndices] = useState(rowIndices);
  const previewRows = listPreviewRows(table, {
    rowIndices: initialRowIndices,
    columnIndices,
  });
  const columns = table.headers.map((header, index) => {
    const length = Math.max(
      header.length,
      ...previewRows.map(
        (rowIndex) => getCell(table, rowIndex, index).text.length,
      ),
    );
    const width =
      fontScale *
      Math.min(MAX_COLUMN_WIDTH, length * DATA_CHARACTER_WIDTH + SPACING.md);
    return { header, index, width, isSelected: columnIndices.includes(index) };
  });

  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <View style={styles.table}>
        <View style={styles.row}>
          <View style={styles.rowCheckbox} />
          {columns.map(({ header, index, width, isSelected }) => (
            <Touchable
              key={index}
              role="checkbox"
              label={`Column ${header || index + 1}`}
              aria-checked={isSelected}
              onPress={() =>
                onChange({
                  rowIndices,
                  columnIndices: toggleIndex(columnIndices, index),
                })
              }
              style={[
                flexStyles.center,
                styles.cell,
                { width },
                isSelected && styles.selected,
              ]}
            >
              <Checkbox isChecked={isSelected} />
              <AppText
                variant="captionStrong"
                color={isSelected ? "textStrong" : "textMuted"}
                numberOfLines={1}
              >
                {header || index + 1}
              </AppText>
            </Touchable>
          ))}
        </View>
        {previewRows.map((rowIndex) => {
          const isRowSelected = rowIndices.includes(rowIndex);
          return (
            <Touchable
              key={rowIndex}
              role="checkbox"
              label={`Row ${rowIndex + 1}: ${table.rows[rowIndex].map(({ text }) => text).join("; ")}`}
              aria-checked={isRowSelected}
              onPress={() =>
                onChange({
                  columnIndices,
                  rowIndices: toggleIndex(rowIndices, rowIndex),
                })
              }
              style={styles.row}
            >
              <View style={styles.rowCheckbox}>
                <Checkbox isChecked={isRowSelected} />
              </View>
              {columns.map(({ index, width, isSelected }) => (
                <View
                  key={index}
                  style={[
                    flexStyles.center,
                    styles.cell,
                    { width },
                    isSelected && isRowSelected && styles.selected,
                  ]}
                >
                  <AppText
                    variant="data"
                    color={getCellColor(
                      getCell(table, rowIndex, index),
                      isSelected && isRowSelected,
                    )}
                    numberOfLines={1}
                  >
                    {getCell(table, rowIndex, index).text || "—"}
                  </AppText>
                </View>
              ))}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  rowCheckbox: { width: SPACING.xl, justifyContent: "center" },
  cell: {
    flexGrow: 1,
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: colors.tint },
}));
