import Plus from "lucide-react-native/icons/plus";
import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from "react";
import { useWindowDimensions, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { Pager } from "@/components/ui/Pager";
import { DATA_CHARACTER_WIDTH } from "@/config/theme/typography";
import type { CellPosition } from "@/domain/parsing/cellGrid";
import { usePagination } from "@/hooks/usePagination";

import { FieldError } from "../FieldError";
import {
  CELL_MARGIN,
  CellRow,
  ColumnHeaders,
  type GridColumn,
} from "./CellRow";

const DEFAULT_PAGE_SIZE = 10;
const MIN_CELL_LENGTH = 6;

export interface CellGridHandle {
  focusCell: (position: CellPosition) => void;
}

interface CellGridProps {
  ref?: Ref<CellGridHandle>;
  rowNoun: string;
  rows: string[][];
  columns: GridColumn[];
  pageSize?: number;
  /** Lets the cells of a row wrap onto several lines. */
  isWrapping?: boolean;
  error?: string;
  invalidCells: CellPosition[];
  onChangeCell: (position: CellPosition, text: string) => void;
  /** Omitted when no row can be added. */
  onAddRow?: () => void;
  onRemoveRow?: (rowIndex: number) => void;
  /** Runs for Next in the last cell when no row can be added. */
  onEnd?: () => void;
}

/** Returns the most even split of a row's cells into lines that fit `width`. */
function countCellsPerLine(
  rows: string[][],
  columnCount: number,
  width: number,
): number {
  const textLength = Math.max(
    MIN_CELL_LENGTH,
    ...rows.flat().map((cell) => cell.length),
  );
  const maxCellCount = Math.max(
    1,
    Math.floor(width / (textLength * DATA_CHARACTER_WIDTH + 4 * CELL_MARGIN)),
  );
  return Math.ceil(columnCount / Math.ceil(columnCount / maxCellCount));
}

/** Returns undefined for a valid row, which keeps the memoized row's props equal. */
function findInvalidColumns(
  invalidCells: CellPosition[],
  rowIndex: number,
): number[] | undefined {
  const cells = invalidCells.filter((cell) => cell.rowIndex === rowIndex);
  return cells.length > 0
    ? cells.map(({ columnIndex }) => columnIndex)
    : undefined;
}

export function CellGrid({
  ref,
  rowNoun,
  rows,
  columns,
  pageSize = DEFAULT_PAGE_SIZE,
  error,
  isWrapping,
  invalidCells,
  onChangeCell,
  onAddRow,
  onRemoveRow,
  onEnd,
}: CellGridProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width);
  const [focusRequest, setFocusRequest] = useState<CellPosition | null>(null);
  const rowCount = rows.length;
  const { startIndex, endIndex, showItem } = usePagination(rowCount, pageSize);

  function focusCell(position: CellPosition): void {
    showItem(position.rowIndex);
    setFocusRequest({ ...position });
  }

  function addRow(): void {
    onAddRow?.();
    focusCell({ rowIndex: rowCount, columnIndex: 0 });
  }

  function focusNextCell({ rowIndex, columnIndex }: CellPosition): void {
    if (columnIndex + 1 < columns.length)
      focusCell({ rowIndex, columnIndex: columnIndex + 1 });
    else if (rowIndex + 1 < rowCount)
      focusCell({ rowIndex: rowIndex + 1, columnIndex: 0 });
    else if (onAddRow) addRow();
    else onEnd?.();
  }

  function turnPage(index: number): void {
    setFocusRequest(null);
    showItem(index);
  }

  // Stable handlers let typing re-render only the edited row.
  const handleChangeCell = useLatestCallback(onChangeCell);
  const handleNext = useLatestCallback(focusNextCell);
  const handleRemoveRow = useLatestCallback((rowIndex: number) =>
    onRemoveRow?.(rowIndex),
  );
  useImperativeHandle(ref, () => ({ focusCell }));

  const pageRows = rows.slice(startIndex, endIndex);
  const cellsPerLine = isWrapping
    ? countCellsPerLine(pageRows, columns.length, width / windowSize.fontScale)
    : undefined;
  return (
    <Column gap="sm">
      <FieldError message={error} />
      {error !== undefined && invalidCells.length > 0 && (
        <Button
          variant="link"
          label="Go to the first problem"
          onPress={() => focusCell(invalidCells[0])}
        />
      )}
      <Pager
        pagination={{
          startIndex,
          endIndex,
          itemCount: rowCount,
          showItem: turnPage,
        }}
      />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {columns.length > 1 && !isWrapping && (
          <ColumnHeaders
            rowNoun={rowNoun}
            columns={columns}
            onRemoveRow={onRemoveRow}
          />
        )}
        {pageRows.map((cells, offset) => {
          const rowIndex = startIndex + offset;
          return (
            <CellRow
              key={offset}
              rowIndex={rowIndex}
              rowNoun={rowNoun}
              cells={cells}
              columns={columns}
              cellsPerLine={cellsPerLine}
              invalidColumnIndices={findInvalidColumns(invalidCells, rowIndex)}
              focusRequest={
                focusRequest?.rowIndex === rowIndex ? focusRequest : null
              }
              onChangeCell={handleChangeCell}
              onNext={handleNext}
              onRemoveRow={onRemoveRow && handleRemoveRow}
            />
          );
        })}
      </View>
      {onAddRow && (
        <Button
          variant="tinted"
          icon={Plus}
          label={`Add a ${rowNoun.toLowerCase()}`}
          onPress={addRow}
        />
      )}
    </Column>
  );
}
