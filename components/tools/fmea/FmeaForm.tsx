import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";

import { FieldError } from "@/components/forms/FieldError";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pager } from "@/components/ui/Pager";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { insertAt, removeAt, replaceAt } from "@/domain/arrays";
import {
  BLANK_FMEA_ROW,
  findRowError,
  isBlankFmeaRow,
} from "@/domain/tools/fmea/fmeaDraft";
import {
  MAX_FMEA_ROW_COUNT,
  type FmeaDraft,
} from "@/domain/tools/fmea/fmeaSchemas";
import { usePagination } from "@/hooks/usePagination";
import { useUndoToast } from "@/hooks/useUndoToast";

import { FailureModeCard } from "./FailureModeCard";

const PAGE_SIZE = 5;

export function FmeaForm({
  draft: { rows },
  errors,
  onChange,
  sampleButton,
  labelField,
}: ToolFormProps<FmeaDraft>): ReactElement {
  const offerUndo = useUndoToast();
  const pagination = usePagination(rows.length, PAGE_SIZE);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addRow(): void {
    onChange({ rows: [...rows, BLANK_FMEA_ROW] });
    setAddedIndex(rows.length);
    pagination.showItem(rows.length);
  }

  function removeRow(index: number): void {
    onChange({ rows: removeAt(rows, index) });
    if (isBlankFmeaRow(rows[index])) return;
    offerUndo(`Deleted failure mode ${index + 1}`, () =>
      onChange((latest) => ({
        rows: insertAt(latest.rows, index, rows[index]),
      })),
    );
  }

  return (
    <TwoColumns>
      <Card
        title="The analysis"
        subtitle="List what can go wrong, and rate each."
        action={sampleButton}
      >
        {labelField}
        <FieldError message={errors.rows} />
      </Card>
      <>
        <Pager pagination={pagination} />
        {rows
          .slice(pagination.startIndex, pagination.endIndex)
          .map((row, offset) => {
            const index = pagination.startIndex + offset;
            return (
              <FailureModeCard
                key={index}
                rowNumber={index + 1}
                row={row}
                error={errors.rows && findRowError(row)}
                autoFocus={index === addedIndex && isBlankFmeaRow(row)}
                onChange={(changedRow) =>
                  onChange({ rows: replaceAt(rows, index, changedRow) })
                }
                onRemove={() => removeRow(index)}
              />
            );
          })}
        <Button
          variant="secondary"
          icon={Plus}
          label={
            rows.length < MAX_FMEA_ROW_COUNT
              ? "Add a failure mode"
              : `${MAX_FMEA_ROW_COUNT} failure modes is the limit`
          }
          isDisabled={rows.length >= MAX_FMEA_ROW_COUNT}
          onPress={addRow}
        />
      </>
    </TwoColumns>
  );
}
