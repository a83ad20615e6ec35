import type { ReactElement } from "react";

import { CellGrid } from "@/components/forms/grid/CellGrid";
import { useNumberColumns } from "@/components/forms/grid/useNumberColumns";
import { useRowEditing } from "@/components/forms/grid/useRowEditing";
import { PasteBar } from "@/components/forms/paste/PasteBar";
import { PasteFeedback } from "@/components/forms/paste/PasteFeedback";
import { useTablePaste } from "@/components/forms/paste/useTablePaste";
import { StepperField } from "@/components/forms/StepperField";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { UnitField } from "@/components/forms/UnitField";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { formatQuantity } from "@/domain/formatting/phrases";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import { isBlankRow } from "@/domain/parsing/cellGrid";
import { formatCellsAsGrid } from "@/domain/parsing/table/formatCells";
import { MAX_SUBGROUP_SIZE } from "@/domain/statistics/controlChartConstants";
import {
  findPasteShapeError,
  pasteSubgroups,
} from "@/domain/tools/xbarR/pasteSubgroups";
import {
  getUsedRows,
  MIN_SUBGROUP_SIZE,
  parseSubgroupGrid,
} from "@/domain/tools/xbarR/xbarRDraft";
import type { XbarRDraft } from "@/domain/tools/xbarR/xbarRSchemas";
import { useServices } from "@/hooks/useAppContext";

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
    findShapeError: findPasteShapeError,
    insertCells: (pastedRows) =>
      onChange(
        pasteSubgroups(
          formatCellsAsGrid(pastedRows, decimalMark),
          subgroupSize,
        ),
      ),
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
