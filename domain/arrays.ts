/** Returns [0, 1, …, length − 1]. */
export function listIndices(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function replaceAt<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return items.map((existing, itemIndex) =>
    itemIndex === index ? item : existing,
  );
}

export function insertAt<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeAt<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Splits `items` into consecutive chunks; the last may be shorter than `chunkSize`. */
export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Returns `count` values from `start` to `end`, both included. */
export function listEvenlySpaced(
  start: number,
  end: number,
  count: number,
): number[] {
  return listIndices(count).map(
    (index) => start + ((end - start) * index) / (count - 1),
  );
}

export function transposeRows<Item>(rows: Item[][]): Item[][] {
  return rows[0].map((_, columnIndex) => rows.map((row) => row[columnIndex]));
}

export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  return insertAt(removeAt(items, fromIndex), toIndex, items[fromIndex]);
}
