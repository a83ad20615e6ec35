import { splitIntoChunks } from "@/domain/arrays";
import { MAX_VALUE_COUNT } from "@/domain/limits";
import { describeTooManyValues } from "@/domain/parsing/parseListField";
import { MAX_SUBGROUP_SIZE } from "@/domain/statistics/controlChartConstants";

import type { XbarRDraft } from "./xbarRSchemas";

function hasSubgroupRows(rows: unknown[][]): boolean {
  return rows.length > 1 && rows[0].length > 1;
}

export function findPasteShapeError(rows: unknown[][]): string | undefined {
  const valueCount = rows.flat().length;
  if (valueCount > MAX_VALUE_COUNT) return describeTooManyValues(valueCount);
  if (hasSubgroupRows(rows) && rows[0].length > MAX_SUBGROUP_SIZE)
    return `Each row is a subgroup, so choose ${MAX_SUBGROUP_SIZE} columns at most.`;
  return undefined;
}

/** A table sets the subgroup size. A single row or column fills subgroups of `currentSize`. */
export function pasteSubgroups(
  rows: string[][],
  currentSize: number,
): Partial<XbarRDraft> {
  const subgroupSize = hasSubgroupRows(rows) ? rows[0].length : currentSize;
  return { subgroupSize, rows: splitIntoChunks(rows.flat(), subgroupSize) };
}
