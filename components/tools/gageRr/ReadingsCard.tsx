import ArrowDownToDot from "lucide-react-native/icons/arrow-down-to-dot";
import { useRef, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldError } from "@/components/forms/FieldError";
import {
  CellGrid,
  type CellGridHandle,
} from "@/components/forms/grid/CellGrid";
import { useNumberColumns } from "@/components/forms/grid/useNumberColumns";
import { PasteBar } from "@/components/forms/paste/PasteBar";
import { PasteFeedback } from "@/components/forms/paste/PasteFeedback";
import { useTablePaste } from "@/components/forms/paste/useTablePaste";
import type { ToolFormProps } from "@/components/forms/toolForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { replaceAt } from "@/domain/arrays";
import {
  isBlankRow,
  setCell,
  type CellPosition,
} from "@/domain/parsing/cellGrid";
import { formatCellsAsGrid } from "@/domain/parsing/table/formatCells";
import {
  OPERATOR_LETTERS,
  parseOperatorGrids,
} from "@/domain/tools/gageRr/gageRrDraft";
import {
  MAX_STUDY_SIZE,
  type GageRrDraft,
} from "@/domain/tools/gageRr/gageRrSchemas";
import {
  findPasteShapeError,
  pasteReadings,
} from "@/domain/tools/gageRr/pasteReadings";
import { useServices } from "@/hooks/useAppContext";

export function ReadingsCard({
  draft,
  errors,
  onChange,
}: ToolFormProps<GageRrDraft>): ReactElement {
  const { decimalMark } = useServices();
  const { grids, partCount, operatorCount, trialCount } = draft;
  const columns = useNumberColumns(trialCount, "trial");
  const grid = useRef<CellGridHandle>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const operatorIndex = Math.min(selectedIndex, operatorCount - 1);

  const parsedGrids = parseOperatorGrids(draft, decimalMark);
  const cellCount = partCount * operatorCount * trialCount;
  const validCount =
    cellCount - parsedGrids.flatMap(({ invalidCells }) => invalidCells).length;
  const incompleteIndex = parsedGrids.findIndex(
    ({ invalidCells }) => invalidCells.length > 0,
  );

  const paste = useTablePaste({
    hasSubgroups: false,
    findShapeError: (rows) => findPasteShapeError(draft, rows),
    insertCells: (rows) => {
      const textRows = formatCellsAsGrid(rows, decimalMark);
      onChange({ grids: pasteReadings(draft, operatorIndex, textRows) });
    },
    undoPaste: grids.flat().every(isBlankRow)
      ? undefined
      : () => onChange({ grids }),
  });

  function focusCell(index: number, position: CellPosition): void {
    setSelectedIndex(index);
    grid.current?.focusCell(position);
  }

  function finishOperator(): void {
    if (operatorIndex + 1 < operatorCount)
      focusCell(operatorIndex + 1, { rowIndex: 0, columnIndex: 0 });
    else Keyboard.dismiss();
  }

  return (
    <Card title="Readings" subtitle={`${validCount} of ${cellCount} entered`}>
      <ProgressBar
        percent={(100 * validCount) / cellCount}
        color={validCount === cellCount ? "bandBest" : "chartLine"}
      />
      <ChoiceField
        label="Operator"
        options={parsedGrids.map(({ invalidCells }, value) => ({
          value,
          label:
            OPERATOR_LETTERS[value] + (invalidCells.length === 0 ? " ✓" : ""),
        }))}
        value={operatorIndex}
        onChange={setSelectedIndex}
      />
      <FieldError message={errors.grids} />
      {incompleteIndex >= 0 && (
        <Button
          variant="tinted"
          icon={ArrowDownToDot}
          label="Go to the first gap"
          onPress={() =>
            focusCell(
              incompleteIndex,
              parsedGrids[incompleteIndex].invalidCells[0],
            )
          }
        />
      )}
      <PasteBar
        status="One row for each part"
        targetName="readings"
        onPaste={paste.pasteClipboard}
      />
      <PasteFeedback paste={paste} />
      <CellGrid
        ref={grid}
        rowNoun="Part"
        rows={grids[operatorIndex].slice(0, partCount)}
        columns={columns}
        pageSize={MAX_STUDY_SIZE.partCount}
        invalidCells={
          errors.grids ? parsedGrids[operatorIndex].invalidCells : []
        }
        onChangeCell={(position, text) =>
          onChange({
            grids: replaceAt(
              grids,
              operatorIndex,
              setCell(grids[operatorIndex], position, text),
            ),
          })
        }
        onEnd={finishOperator}
      />
    </Card>
  );
}
