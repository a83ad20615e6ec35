import type { ReactElement } from "react";

import { CellGrid } from "@/components/forms/grid/CellGrid";
import { useNumberColumns } from "@/components/forms/grid/useNumberColumns";
import { useRowEditing } from "@/components/forms/grid/useRowEditing";
import {
  PasteBar,
  PasteFeedback,
} from "@/components/forms/paste/PasteControls";
import { useTablePaste } from "@/components/forms/paste/useTablePaste";
import { StepperField } from "@/components/forms/StepperField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { splitIntoChunks } from "@/domain/arrays";
import { formatQuantity } from "@/domain/formatting/phrases";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import { isBlankRow } from "@/domain/parsing/cellGrid";
import { describeTooManyValues } from "@/domain/parsing/parseListField";
import { formatCell } from "@/domain/parsing/table/formatCells";
import type { TableCell } from "@/domain/parsing/table/pastedTable";
import { MAX_SUBGROUP_SIZE } from "@/domain/statistics/controlChartConstants";
import {
  getUsedRows,
  MIN_SUBGROUP_SIZE,
  parseSubgroupGrid,
  type XbarRDraft,
} from "@/domain/tools/xbarR/xbarRDraft";
import { useServices } from "@/hooks/useAppContext";

function findShapeError(rows: TableCell[][]): string | undefined {
  const valueCount = rows.flat().length;
  if (valueCount > MAX_VALUE_COUNT) return describeTooManyValues(valueCount);
  if (rows.length > 1 && rows[0].length > MAX_SUBGROUP_SIZE)
    return `Each row is a subgroup, so choose ${MAX_SUBGROUP_SIZE} columns at most.`;
  return undefined;
}

export function XbarRForm({
  draft,
  errors,
  onChange,
  bindField,
  sampleButton,
  labelField,
}: ToolFormProps<XbarRDraft>): ReactElement {
  const { decimalMark } = useServices();
  const { rows, subgroupSize } = draft;
  const columns = useNumberColumns(subgroupSize, "value");
  const editing = useRowEditing(
    rows,
    Math.floor(MAX_VALUE_COUNT / subgroupSize),
    (changedRows) => onChange({ rows: changedRows }),
  );

  const paste = useTablePaste({
    hasSubgroups: false,
    findShapeError,
    insertCells: (pastedRows) => {
      // A single row or column fills subgroups of the current size.
      const isTable = pastedRows.length > 1 && pastedRows[0].length > 1;
      const size = isTable ? pastedRows[0].length : subgroupSize;
      const cells = pastedRows
        .flat()
        .map((cell) => formatCell(cell, decimalMark));
      onChange({ subgroupSize: size, rows: splitIntoChunks(cells, size) });
    },
    undoPaste: rows.every(isBlankRow)
      ? undefined
      : () => onChange({ rows, subgroupSize }),
  });

  return (
    <TwoColumns>
      <Card
        title="Subgroups"
        subtitle="In the order they were taken."
        action={sampleButton}
      >
        <StepperField
          label="Subgroup size"
          hint="Parts at a time"
          value={subgroupSize}
          minimum={MIN_SUBGROUP_SIZE}
          maximum={MAX_SUBGROUP_SIZE}
          onChange={(size) => onChange({ subgroupSize: size })}
        />
        <PasteBar
          status={`${formatQuantity(getUsedRows(draft).length, "subgroup")} entered`}
          targetName="subgroups"
          onPaste={paste.pasteClipboard}
        />
        <PasteFeedback paste={paste} />
        <CellGrid
          rowNoun="Subgroup"
          rows={rows}
          columns={columns}
          isWrapping
          error={errors.rows}
          invalidCells={
            errors.rows
              ? parseSubgroupGrid(draft, decimalMark).invalidCells
              : []
          }
          {...editing}
        />
      </Card>
      <Card>
        {labelField}
        <UnitField {...bindField("unit")} />
      </Card>
    </TwoColumns>
  );
}
