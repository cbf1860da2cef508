import {pushFailed} from '../features/outbox/outboxSlice';
import type {Schemas} from '../models/types';
import {ApiError} from '../services/api/apiError';
import {BatchSize} from './batchSize';
import {finishPushBatch, readPushBatch, type QueuedRow} from './pushBatch';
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

/** Returns a function that pushes one batch from the head of the Outbox. */
export function createPusher(context: SyncContext): () => Promise<void> {
  const batchSize = new BatchSize();
  let internalErrorCount = 0;

  async function sendRows(queuedRows: QueuedRow[]): Promise<void> {
    const request: Schemas['PushRequest'] = {
      syncEpoch: context.getState().pull.syncEpoch,
      rows: queuedRows.map(({row}) => row),
    };
    const {data} = await context.http.post<Schemas['PushResponse']>('/sync/push', request);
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

  return async function pushBatch() {
    const batch = await readPushBatch(context, batchSize.rowCount);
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
        return;
      } else {
        await context.commit(() => context.dispatch(pushFailed()));
        throw error;
      }
    }
    internalErrorCount = 0;
    await finishPushBatch(context, batch);
  };
}
