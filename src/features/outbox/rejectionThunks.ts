import {listNamedIds} from '../../models/action';
import {listLineDeltas} from '../../models/stock';
import type {PushRow} from '../../models/types';
import {sales} from '../../storage/collections';
import {storageKeys} from '../../storage/keys';
import type {RecordBatch} from '../../storage/recordBatch';
import {isDefined} from '../../utils/collections';
import {createUserAction} from '../records/userAction';
import {recordsMarkedStale} from '../sync/pullSlice';
import type {AppDispatch, AppThunk, RootState} from '../types';
import {enqueueRows} from './outboxRows';
import {rejectionsRemoved} from './outboxSlice';
import {selectRejections} from './selectors';

/** Takes the rejected rows of `recordIds` off the list, and returns them in their original order. */
async function takeRejectedRows(
  batch: RecordBatch,
  dispatch: AppDispatch,
  state: RootState,
  recordIds: string[],
): Promise<PushRow[]> {
  const recordIdSet = new Set(recordIds);
  const sequences = selectRejections(state)
    .filter(rejection => recordIdSet.has(rejection.recordId))
    .map(rejection => rejection.sequence);
  const keys = sequences.map(storageKeys.rejectedRow);
  const rows = await batch.read<PushRow>(keys);
  keys.forEach(key => batch.write(key, undefined));
  dispatch(rejectionsRemoved(sequences));
  return rows.filter(isDefined);
}

/** Puts the rejected rows of the records back in the Outbox. Anybody may do this. */
export function retryRejectedRows(recordIds: string[]): AppThunk {
  return (dispatch, getState, {commit}) =>
    commit(async batch => {
      const rows = await takeRejectedRows(batch, dispatch, getState(), recordIds);
      dispatch(enqueueRows(batch, rows));
    });
}

/** Drops the rejected rows. The next sync restores the server's version of what they changed. */
export function discardRejectedRows(recordIds: string[]): AppThunk {
  return createUserAction('isOwner', async ({batch, dispatch, state}) => {
    const rows = await takeRejectedRows(batch, dispatch, state, recordIds);
    const voidedSaleIds = rows.map(row => row.action.voidSale?.saleId).filter(isDefined);
    const voidedSales = (await sales.find(batch, voidedSaleIds)).filter(isDefined);
    const idsChangedByVoids = voidedSales.flatMap(sale => [
      sale.orderId,
      ...listLineDeltas(sale.lines, 1).map(delta => delta.stockId),
    ]);
    dispatch(
      recordsMarkedStale([...rows.flatMap(row => listNamedIds(row.action)), ...idsChangedByVoids]),
    );
  });
}
