import { useState, type ReactElement } from "react";

import { FieldError } from "@/components/forms/FieldError";
import { CellGrid } from "@/components/forms/grid/CellGrid";
import type { GridColumn } from "@/components/forms/grid/CellRow";
import { useRowEditing } from "@/components/forms/grid/useRowEditing";
import { PasteBar } from "@/components/forms/paste/PasteBar";
import { RemovedLinesNotice } from "@/components/forms/paste/RemovedLinesNotice";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Card } from "@/components/ui/Card";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { formatQuantity } from "@/domain/formatting/phrases";
import { isBlankRow } from "@/domain/parsing/cellGrid";
import type { FieldResult } from "@/domain/parsing/fieldResult";
import { parseParetoRows } from "@/domain/tools/pareto/paretoDraft";
import {
  MAX_PARETO_ROW_COUNT,
  type ParetoDraft,
} from "@/domain/tools/pareto/paretoSchemas";
import {
  parsePastedCounts,
  type PastedCounts,
} from "@/domain/tools/pareto/parsePastedCounts";
import { useServices } from "@/hooks/useAppContext";
import { useClipboard } from "@/hooks/useClipboard";
import { useUndoToast } from "@/hooks/useUndoToast";

const COLUMNS: GridColumn[] = [
  { kind: "text", name: "category", flex: 1.7 },
  { kind: "count", name: "count" },
];

export function ParetoForm({
  draft,
  errors,
  onChange,
  sampleButton,
  labelField,
}: ToolFormProps<ParetoDraft>): ReactElement {
  const { decimalMark } = useServices();
  const readClipboard = useClipboard();
  const offerUndo = useUndoToast();
  const [pasteResult, setPasteResult] =
    useState<FieldResult<PastedCounts> | null>(null);
  const usedRowCount = draft.rows.filter((cells) => !isBlankRow(cells)).length;

  function changeRows(rows: string[][]): void {
    setPasteResult(null);
    onChange({ rows });
  }

  function pasteText(text: string): void {
    const result = parsePastedCounts(text);
    setPasteResult(result);
    if (result.status !== "ok") return;
    onChange({ rows: result.value.rows });
    if (usedRowCount > 0)
      offerUndo("The paste replaced your rows", () => changeRows(draft.rows));
  }

  const editing = useRowEditing(draft.rows, MAX_PARETO_ROW_COUNT, changeRows);
  return (
    <TwoColumns>
      <Card
        title="Categories"
        subtitle="Each with its count, in any order."
        action={sampleButton}
      >
        <PasteBar
          status={`${formatQuantity(usedRowCount, "row")} entered`}
          targetName="categories and counts"
          onPaste={() =>
            readClipboard(pasteText, (message) =>
              setPasteResult({ status: "invalid", message }),
            )
          }
        />
        {pasteResult?.status === "invalid" && (
          <FieldError message={pasteResult.message} />
        )}
        {pasteResult?.status === "ok" &&
          pasteResult.value.omittedRows.length > 0 && (
            <RemovedLinesNotice rows={pasteResult.value.omittedRows} />
          )}
        <CellGrid
          rowNoun="Row"
          rows={draft.rows}
          columns={COLUMNS}
          error={errors.rows}
          invalidCells={
            errors.rows ? parseParetoRows(draft, decimalMark).invalidCells : []
          }
          {...editing}
        />
      </Card>
      <Card>{labelField}</Card>
    </TwoColumns>
  );
}
