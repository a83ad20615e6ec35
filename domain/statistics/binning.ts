const EDGE_TOLERANCE = 1e-9;

export interface Bins {
  /** Lower edge of the first bin. */
  start: number;
  width: number;
  frequencies: number[];
}

/** Counts `values` in equal bins. A value on an edge belongs to the bin above, except in the last bin. */
export function countInBins(
  values: number[],
  start: number,
  width: number,
  binCount: number,
): Bins {
  const frequencies = new Array<number>(binCount).fill(0);
  for (let index = 0; index < values.length; index++) {
    const binIndex = Math.floor(
      (values[index] - start) / width + EDGE_TOLERANCE,
    );
    frequencies[Math.min(binCount - 1, binIndex)] += 1;
  }
  return { start, width, frequencies };
}
