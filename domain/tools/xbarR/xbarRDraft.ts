import type { DecimalMark } from "@/domain/formatting/decimalMark";
import { formatDraftGrid, joinTokenRows } from "@/domain/formatting/draftText";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import { describeInvalidCells, isBlankRow } from "@/domain/parsing/cellGrid";
import type { ParseResult } from "@/domain/parsing/draftReader";
import { describeTooManyValues } from "@/domain/parsing/parseListField";
import {
  parseNumberGrid,
  type NumberGrid,
} from "@/domain/parsing/parseNumberGrid";
import type { InputDescription } from "@/domain/report/formatShareText";
import { areAllRangesZero } from "@/domain/statistics/subgroups";

import type { XbarRDraft, XbarRInputs } from "./xbarRSchemas";

export const MIN_SUBGROUP_SIZE = 2;
const MIN_SUBGROUP_COUNT = 2;

/** Returns the rows up to the last one with a visible entry. */
export function getUsedRows({ rows, subgroupSize }: XbarRDraft): string[][] {
  return rows.slice(
    0,
    rows.findLastIndex((cells) => !isBlankRow(cells.slice(0, subgroupSize))) +
      1,
  );
}

export function parseSubgroupGrid(
  draft: XbarRDraft,
  decimalMark: DecimalMark,
): NumberGrid {
  return parseNumberGrid(getUsedRows(draft), draft.subgroupSize, decimalMark);
}

function findGridError({ values, invalidCells }: NumberGrid): string | null {
  if (invalidCells.length > 0) {
    return describeInvalidCells(
      invalidCells,
      ({ rowIndex, columnIndex }) =>
        `Subgroup ${rowIndex + 1}, value ${columnIndex + 1}`,
    );
  }
  if (values.length < MIN_SUBGROUP_COUNT)
    return `Enter at least ${MIN_SUBGROUP_COUNT} subgroups.`;
  const valueCount = values.length * values[0].length;
  if (valueCount > MAX_VALUE_COUNT) return describeTooManyValues(valueCount);
  if (areAllRangesZero(values)) {
    return "The values inside every subgroup are the same. Measure with a finer gauge, or use I-MR.";
  }
  return null;
}

export function parseXbarRDraft(
  draft: XbarRDraft,
  decimalMark: DecimalMark,
): ParseResult<XbarRInputs> {
  const grid = parseSubgroupGrid(draft, decimalMark);
  const error = findGridError(grid);
  if (error !== null) return { status: "invalid", errors: { rows: error } };
  return {
    status: "ok",
    inputs: { subgroups: grid.values, unit: draft.unit.trim() },
  };
}

export function formatXbarRDraft(
  { subgroups, unit }: XbarRInputs,
  decimalMark: DecimalMark,
): XbarRDraft {
  return {
    subgroupSize: subgroups[0].length,
    rows: formatDraftGrid(subgroups, decimalMark),
    unit,
  };
}

export function describeXbarRDraft({
  rows,
  unit,
}: XbarRDraft): InputDescription[] {
  return [
    { label: "Unit", value: unit },
    { label: "Subgroups, one a line", value: joinTokenRows(rows) },
  ];
}
