const INITIAL_ROW_COUNT = 100;
const MAX_ROW_COUNT = 500;

/** The number of rows in a request, which shrinks until a weak signal can carry it in time. */
export class BatchSize {
  rowCount = INITIAL_ROW_COUNT;

  get grownRowCount(): number {
    return Math.min(MAX_ROW_COUNT, this.rowCount * 2);
  }

  grow(): void {
    this.rowCount = this.grownRowCount;
  }

  reset(): void {
    this.rowCount = INITIAL_ROW_COUNT;
  }

  /** `attemptedRowCount` is the size of the failed request, when that was below the limit. */
  shrink(attemptedRowCount = this.rowCount): void {
    this.rowCount = Math.max(1, Math.floor(attemptedRowCount / 2));
  }
}

export interface BatchSizes {
  push: BatchSize;
  pull: BatchSize;
}
