import type {Clock} from '../../services/types';

/** Settles like `operation`, or rejects after `timeoutMs`. The operation is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.schedule(
      () => reject(new Error(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(cancelTimeout);
  });
}
