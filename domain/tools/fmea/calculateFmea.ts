import type { FmeaInputs, FmeaOutputs, FmeaRow } from "./fmeaSchemas";
import type { RatingName } from "./ratingScales";

export const MAX_RPN = 1000;
export const PRIORITY_RPN = 100;
export const PRIORITY_SEVERITY = 9;

export type Ratings = Pick<FmeaRow, RatingName>;

export function assessRisk({ severity, occurrence, detection }: Ratings): {
  rpn: number;
  isPriority: boolean;
} {
  const rpn = severity * occurrence * detection;
  return {
    rpn,
    isPriority: rpn >= PRIORITY_RPN || severity >= PRIORITY_SEVERITY,
  };
}

/** Ranks by RPN, then severity, then occurrence, then input order. */
export function calculateFmea({ rows }: FmeaInputs): FmeaOutputs {
  const rankedRows = rows.map((row, rowIndex) => ({
    rowIndex,
    mode: row.mode,
    ...assessRisk(row),
  }));
  rankedRows.sort(
    (first, second) =>
      second.rpn - first.rpn ||
      rows[second.rowIndex].severity - rows[first.rowIndex].severity ||
      rows[second.rowIndex].occurrence - rows[first.rowIndex].occurrence ||
      first.rowIndex - second.rowIndex,
  );
  return { rows: rankedRows };
}
