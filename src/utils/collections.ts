export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({length: end - start}, (_, index) => start + index);
}

export function isDefined<Value>(value: Value | null | undefined): value is Value {
  return value !== undefined && value !== null;
}
