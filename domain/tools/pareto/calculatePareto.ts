import { calculateSum } from "@/domain/statistics/descriptive";

import type { ParetoInputs, ParetoOutputs, ParetoRow } from "./paretoSchemas";

/** Merges categories that differ only in case or outer spaces, under the first spelling. */
function mergeCategories(rows: ParetoRow[]): ParetoRow[] {
  const rowsByKey = new Map<string, ParetoRow>();
  for (const { category, count } of rows) {
    const key = category.trim().toLowerCase();
    const merged = rowsByKey.get(key) ?? {
      category: category.trim(),
      count: 0,
    };
    rowsByKey.set(key, { ...merged, count: merged.count + count });
  }
  return [...rowsByKey.values()];
}

export function calculatePareto({ rows }: ParetoInputs): ParetoOutputs {
  const totalCount = calculateSum(rows.map(({ count }) => count));
  let cumulativeCount = 0;
  const bars = mergeCategories(rows)
    .sort((first, second) => second.count - first.count)
    .map((row) => {
      // Integer arithmetic, so that exactly 80% ends the highlight.
      const isHighlighted = 5 * cumulativeCount < 4 * totalCount;
      cumulativeCount += row.count;
      return {
        ...row,
        cumulativePercent: (100 * cumulativeCount) / totalCount,
        isHighlighted,
      };
    });
  return { totalCount, bars };
}
