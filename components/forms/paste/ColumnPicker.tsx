import Table from "lucide-react-native/icons/table";
import { useState, type ReactElement } from "react";

import { ButtonPair } from "@/components/ui/ButtonPair";
import { SheetPanel } from "@/components/ui/Sheet";
import { formatQuantity } from "@/domain/formatting/phrases";
import {
  getSelectedCells,
  selectReadings,
  type PastedTable,
  type TableSelection,
} from "@/domain/parsing/table/pastedTable";
import { MAX_SUBGROUP_SIZE } from "@/domain/statistics/controlChartConstants";

import { ChoiceField } from "../ChoiceField";
import { FieldError } from "../FieldError";
import { TablePreview } from "./TablePreview";
import type { PasteTarget } from "./useTablePaste";

interface ColumnPickerProps {
  table: PastedTable;
  target: PasteTarget;
  onConfirm: (selection: TableSelection, subgroupSize: number | null) => void;
  onCancel: () => void;
}

function describeOmissions(
  { rows, headers }: PastedTable,
  { rowIndices, columnIndices }: TableSelection,
): string {
  const omissions = [
    { count: headers.length - columnIndices.length, noun: "column" },
    { count: rows.length - rowIndices.length, noun: "row" },
  ].filter(({ count }) => count > 0);
  if (omissions.length === 0) return "Tap a column or row to leave it out.";
  return `${omissions.map(({ count, noun }) => formatQuantity(count, noun)).join(" and ")} left out. Tap to change.`;
}

function describeInvalidCells(count: number): string | undefined {
  if (count === 0) return undefined;
  return `${formatQuantity(count, "cell is", "cells are")} empty or not a number. Leave out the row, or fix it after pasting.`;
}

export function ColumnPicker({
  table,
  target,
  onConfirm,
  onCancel,
}: ColumnPickerProps): ReactElement {
  const [selection, setSelection] = useState(() => selectReadings(table));
  const [isRowSubgroup, setIsRowSubgroup] = useState(true);
  const rows = getSelectedCells(table, selection);
  const cells = rows.flat();
  const columnCount = selection.columnIndices.length;
  const canRowBeSubgroup =
    target.hasSubgroups &&
    rows.length > 1 &&
    columnCount > 1 &&
    columnCount <= MAX_SUBGROUP_SIZE;
  const chosenSubgroupSize = isRowSubgroup ? columnCount : 1;
  const shapeError =
    cells.length === 0
      ? "Choose at least one column of numbers."
      : target.findShapeError?.(rows);

  return (
    <SheetPanel
      icon={Table}
      title="Which columns are readings?"
      subtitle={describeOmissions(table, selection)}
      onClose={onCancel}
      footer={
        <ButtonPair
          secondary={{ label: "Cancel", onPress: onCancel }}
          primary={{
            label: `Use ${formatQuantity(cells.length, "value")}`,
            isDisabled: shapeError !== undefined,
            onPress: () =>
              onConfirm(
                selection,
                canRowBeSubgroup ? chosenSubgroupSize : null,
              ),
          }}
        />
      }
    >
      <TablePreview
        table={table}
        selection={selection}
        onChange={setSelection}
      />
      <FieldError
        message={
          shapeError ??
          describeInvalidCells(
            cells.filter(({ token }) => token === null).length,
          )
        }
      />
      {canRowBeSubgroup && (
        <ChoiceField
          label="Each row is"
          options={[
            { value: true, label: `A subgroup of ${columnCount}` },
            { value: false, label: "Single readings" },
          ]}
          value={isRowSubgroup}
          onChange={setIsRowSubgroup}
        />
      )}
    </SheetPanel>
  );
}
