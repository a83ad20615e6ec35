import { useMemo } from "react";

import { listIndices } from "@/domain/arrays";

import type { GridColumn } from "./CellRow";

/** Returns `columnCount` numeric columns named "<noun> 1", "<noun> 2" and so on, with a stable identity. */
export function useNumberColumns(
  columnCount: number,
  noun: string,
): GridColumn[] {
  return useMemo(
    () =>
      listIndices(columnCount).map((index) => ({
        kind: "number",
        name: `${noun} ${index + 1}`,
      })),
    [columnCount, noun],
  );
}
