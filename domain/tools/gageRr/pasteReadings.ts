import { replaceAt, splitIntoChunks, transposeRows } from "@/domain/arrays";

import { padGrids } from "./gageRrDraft";
import type { GageRrDraft } from "./gageRrSchemas";

/** Returns why `rows` are not one row for each part, with the trials of one operator or of all. */
export function findPasteShapeError(
  { partCount, operatorCount, trialCount }: GageRrDraft,
  rows: unknown[][],
): string | undefined {
  const columnCount = rows[0].length;
  const isRectangular = rows.every((cells) => cells.length === columnCount);
  if (
    rows.length === partCount &&
    isRectangular &&
    [trialCount, operatorCount * trialCount].includes(columnCount)
  )
    return undefined;
  return `This study needs ${partCount} full rows, one for each part, with ${trialCount} columns for one operator or ${operatorCount * trialCount} for all. The paste is ${rows.length} by ${columnCount}.`;
}

/** Returns the draft's grids with `rows`, which have a valid shape, in place. */
export function pasteReadings(
  { grids, trialCount }: GageRrDraft,
  operatorIndex: number,
  rows: string[][],
): string[][][] {
  const pastedGrids = transposeRows(
    rows.map((cells) => splitIntoChunks(cells, trialCount)),
  );
  return padGrids(
    pastedGrids.length === 1
      ? replaceAt(grids, operatorIndex, rows)
      : pastedGrids,
  );
}
