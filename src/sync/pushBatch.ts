import {countSales} from '../features/outbox/outboxRows';
import {rowsAnswered, type Rejection} from '../features/outbox/outboxSlice';
import {getActionDate} from '../models/action';
import type {PushRow} from '../models/types';
import {readTexts} from '../storage/database';
import {storageKeys} from '../storage/keys';
import {createRange} from '../utils/collections';
import type {SyncContext} from './types';

const MAX_BATCH_LENGTH = 500_000;

export interface QueuedRow {
  sequence: number;
  row: PushRow;
  /** The row's JSON as stored, which a request carries unchanged. */
  text: string;
  /** Set when the row was rejected, or is held back behind a rejected row of the same record. */
  rejectionCode?: Rejection['code'];
}

export interface PushBatch {
  firstSequence: number;
  /** How many sequences the batch covers. It counts the gaps that rejected rows left. */
  sequenceCount: number;
  queuedRows: QueuedRow[];
}

/** Reads the Outbox inside the write queue, where only stored rows are visible. */
export function readPushBatch(
  context: SyncContext,
  firstSequence: number,
  maxRowCount: number,
): Promise<PushBatch> {
  return context.commit(async () => {
    const {nextSequence, rejections} = context.getState().outbox;
    const sequences = createRange(
      firstSequence,
      Math.min(nextSequence, firstSequence + maxRowCount),
    );
    const texts = await readTexts(context.database, sequences.map(storageKeys.outboxRow));
    const queueEndByRecordId = new Map(
      rejections.map(rejection => [rejection.recordId, rejection.queueEndSequence]),
    );
    const batch: PushBatch = {firstSequence, sequenceCount: 0, queuedRows: []};
    let batchLength = 0;
    for (const text of texts.map(storedText => storedText ?? 'null')) {
      batchLength += text.length;
      if (batchLength > MAX_BATCH_LENGTH && batch.sequenceCount > 0) {
        break;
      }
      const sequence = firstSequence + batch.sequenceCount;
      const row: PushRow | null = JSON.parse(text);
      if (row) {
        const isHeldBack = sequence < (queueEndByRecordId.get(row.recordId) ?? 0);
        const rejectionCode = isHeldBack ? 'depends_on_rejected' : undefined;
        batch.queuedRows.push({sequence, row, text, rejectionCode});
      }
      batch.sequenceCount += 1;
    }
    return batch;
  });
}

/** Advances the Outbox past the batch, and moves its rejected rows to their own keys. */
export function finishPushBatch(
  {commit, dispatch, getState}: SyncContext,
  {sequenceCount, queuedRows}: PushBatch,
): Promise<void> {
  return commit(batch => {
    const rejections: Rejection[] = [];
    for (const {sequence, row, rejectionCode} of queuedRows) {
      if (rejectionCode) {
        batch.write(storageKeys.outboxRow(sequence), undefined);
        batch.write(storageKeys.rejectedRow(sequence), row);
        rejections.push({
          sequence,
          recordId: row.recordId,
          code: rejectionCode,
          queueEndSequence: getState().outbox.nextSequence,
          businessDate: getActionDate(row.action),
        });
      }
    }
    const saleCount = countSales(queuedRows.map(({row}) => row));
    dispatch(rowsAnswered({rowCount: sequenceCount, saleCount, rejections}));
  });
}
