import { listIndices, transposeRows } from "@/domain/arrays";
import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  formatDraftGrid,
  formatDraftNumber,
  joinTokenRows,
} from "@/domain/formatting/draftText";
import { describeInvalidCells } from "@/domain/parsing/cellGrid";
import { DraftReader, type ParseResult } from "@/domain/parsing/draftReader";
import {
  parseNumberGrid,
  type NumberGrid,
} from "@/domain/parsing/parseNumberGrid";
import type { InputDescription } from "@/domain/report/formatShareText";

import { estimateVariation } from "./calculateGageRr";
import {
  MAX_STUDY_SIZE,
  type GageRrDraft,
  type GageRrInputs,
} from "./gageRrSchemas";

export const OPERATOR_LETTERS = ["A", "B", "C", "D", "E"];

/** Pads `grids` with blank rows to the maximum operator and part counts. */
export function padGrids(grids: string[][][]): string[][][] {
  return listIndices(MAX_STUDY_SIZE.operatorCount).map((operatorIndex) =>
    listIndices(MAX_STUDY_SIZE.partCount).map(
      (partIndex) => grids[operatorIndex]?.[partIndex] ?? [],
    ),
  );
}

function getVisibleGrids({
  grids,
  operatorCount,
  partCount,
}: GageRrDraft): string[][][] {
  return grids.slice(0, operatorCount).map((rows) => rows.slice(0, partCount));
}

/** Returns one parsed grid, of parts by trials, for each operator. */
export function parseOperatorGrids(
  draft: GageRrDraft,
  decimalMark: DecimalMark,
): NumberGrid[] {
  return getVisibleGrids(draft).map((rows) =>
    parseNumberGrid(rows, draft.trialCount, decimalMark),
  );
}

function readMeasurements(
  reader: DraftReader,
  grids: NumberGrid[],
): number[][][] | null {
  const operatorIndex = grids.findIndex(
    ({ invalidCells }) => invalidCells.length > 0,
  );
  if (operatorIndex >= 0) {
    const message = describeInvalidCells(
      grids[operatorIndex].invalidCells,
      ({ rowIndex, columnIndex }) =>
        `Operator ${OPERATOR_LETTERS[operatorIndex]}, part ${rowIndex + 1}, trial ${columnIndex + 1}`,
    );
    return reader.addError("grids", message);
  }
  const measurements = transposeRows(grids.map(({ values }) => values));
  if (estimateVariation(measurements).tv > 0) return measurements;
  return reader.addError(
    "grids",
    "These readings show no variation to analyse. Use parts that differ, or a finer gauge.",
  );
}

export function parseGageRrDraft(
  draft: GageRrDraft,
  decimalMark: DecimalMark,
): ParseResult<GageRrInputs> {
  const reader = new DraftReader(decimalMark);
  const measurements = readMeasurements(
    reader,
    parseOperatorGrids(draft, decimalMark),
  );
  const tolerance =
    draft.tolerance.trim() === ""
      ? null
      : reader.readPositiveNumber(
          "tolerance",
          draft.tolerance,
          "the tolerance",
        );
  if (measurements === null || reader.hasErrors()) return reader.getFailure();
  return {
    status: "ok",
    inputs: { measurements, tolerance, unit: draft.unit.trim() },
  };
}

export function formatGageRrDraft(
  { measurements, tolerance, unit }: GageRrInputs,
  decimalMark: DecimalMark,
): GageRrDraft {
  return {
    partCount: measurements.length,
    operatorCount: measurements[0].length,
    trialCount: measurements[0][0].length,
    grids: padGrids(
      transposeRows(measurements).map((rows) =>
        formatDraftGrid(rows, decimalMark),
      ),
    ),
    tolerance: formatDraftNumber(tolerance, decimalMark),
    unit,
  };
}

export function describeGageRrDraft(draft: GageRrDraft): InputDescription[] {
  return [
    { label: "Tolerance", value: draft.tolerance },
    { label: "Unit", value: draft.unit },
    ...getVisibleGrids(draft).map((rows, index) => ({
      label: `Operator ${OPERATOR_LETTERS[index]}, one part a line`,
      value: joinTokenRows(rows),
    })),
  ];
}
