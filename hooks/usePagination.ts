import { useState } from "react";

export interface Pagination {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  itemCount: number;
  /** Turns to the page that holds `index`. */
  showItem: (index: number) => void;
}

/** Bounds the mounted rows of a long page, whose scroll view cannot hold a virtualized list. */
export function usePagination(itemCount: number, pageSize: number): Pagination {
  const [shownIndex, showItem] = useState(0);
  const pageIndex = Math.floor(
    Math.max(0, Math.min(shownIndex, itemCount - 1)) / pageSize,
  );
  const startIndex = pageIndex * pageSize;
  return {
    startIndex,
    endIndex: Math.min(startIndex + pageSize, itemCount),
    itemCount,
    showItem,
  };
}
