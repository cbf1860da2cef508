import {pushFailed} from '../features/outbox/outboxSlice';
import type {Schemas} from '../models/types';
import {ApiError} from '../services/api/apiError';
import type {BatchSize} from './batchSize';
import {finishPushBatch, readPushBatch, type PushBatch, type QueuedRow} from './pushBatch';
import type {SyncContext} from './types';

/** How often in a row a single row must cause a 500 before it is taken to be the cause. */
const MAX_INTERNAL_ERROR_COUNT = 5;

const ACCOUNT_ERROR_CODES: Schemas['ErrorCode'][] = ['sync_epoch_changed', 'store_required'];
const TRANSIENT_STATUSES = [401, 408, 429];

/** Returns true when our own server refused the content of the request. */
export function isRefusal(error: unknown): error is Required<ApiError> {
  if (!(error instanceof ApiError) || !error.code || !error.status) {
    return false;
  }
  const isClientError = error.status >= 400 && error.status < 500;
  return (
    isClientError &&
    !TRANSIENT_STATUSES.includes(error.status) &&
    !ACCOUNT_ERROR_CODES.includes(error.code)
  );
}

/** Returns the JSON of a `PushRequest`. */
function formatPushRequest(syncEpoch: string, queuedRows: QueuedRow[]): string {
  const rowsText = queuedRows.map(({text}) => text).join(',');
  return `{"syncEpoch":${JSON.stringify(syncEpoch)},"rows":[${rowsText}]}`;
}

/** Returns a function that pushes batches from the head of the Outbox. It may leave rows waiting. */
export function createPusher(context: SyncContext, batchSize: BatchSize): () => Promise<void> {
  let internalErrorCount = 0;

  async function sendRows(queuedRows: QueuedRow[]): Promise<void> {
    const body = formatPushRequest(context.getState().pull.syncEpoch, queuedRows);
    const {data} = await context.http.post<Schemas['PushResponse']>('/sync/push', body, {
      headers: {'Content-Type': 'application/json'},
      // The default transform would parse the whole body to check that it is JSON.
      transformRequest: [],
    });
    if (data?.results?.length !== queuedRows.length) {
      throw new ApiError(`expected ${queuedRows.length} push results`);
    }
    queuedRows.forEach((queuedRow, index) => {
      const result = data.results[index];
      if (result?.status === 'rejected') {
        queuedRow.rejectionCode = result.code ?? 'invalid_row';
      }
    });
  }

  /** Returns the code to reject a lone row with, when `error` shows that the row is at fault. */
  function findRowFault(error: unknown): Schemas['ErrorCode'] | undefined {
    if (isRefusal(error)) {
      return error.code;
    }
    if (error instanceof ApiError && error.code === 'internal') {
      internalErrorCount += 1;
    }
    return internalErrorCount >= MAX_INTERNAL_ERROR_COUNT ? 'internal' : undefined;
  }

  /** Resolves true when the server has accepted every row of `batch`. */
  async function pushBatch(batch: PushBatch): Promise<boolean> {
    const sentRows = batch.queuedRows.filter(({rejectionCode}) => !rejectionCode);
    const [firstRow] = sentRows;
    try {
      if (firstRow) {
        await sendRows(sentRows);
        batchSize.grow();
      }
    } catch (error) {
      batchSize.shrink(batch.sequenceCount);
      const rowFault = sentRows.length === 1 ? findRowFault(error) : undefined;
      if (firstRow && rowFault) {
        firstRow.rejectionCode = rowFault;
      } else if (isRefusal(error)) {
        // The smaller batches that follow isolate the refused row, with no need to wait.
        return false;
      } else {
        await context.commit(() => context.dispatch(pushFailed()));
        throw error;
      }
    }
    internalErrorCount = 0;
    await finishPushBatch(context, batch);
    return batch.queuedRows.every(({rejectionCode}) => !rejectionCode);
  }

  /** A failed read is ignored here, since the next call repeats it and reports the failure. */
  function readNextBatch({
    firstSequence,
    sequenceCount,
  }: PushBatch): Promise<PushBatch | undefined> {
    return readPushBatch(context, firstSequence + sequenceCount, batchSize.grownRowCount).catch(
      () => undefined,
    );
  }

  return async function pushBatches() {
    const {headSequence} = context.getState().outbox;
    let batch: PushBatch | undefined = await readPushBatch(
      context,
      headSequence,
      batchSize.rowCount,
    );
    while (batch?.sequenceCount) {
      // The next batch is read during the request. A rejection may hold back its rows, and voids it.
      const [isAccepted, nextBatch]: [boolean, PushBatch | undefined] = await Promise.all([
        pushBatch(batch),
        readNextBatch(batch),
      ]);
      batch = isAccepted ? nextBatch : undefined;
    }
  };
}
