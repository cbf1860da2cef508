import type {Changes} from '../../models/types';
import {cashEntries, closedReceivables, deletionLogs} from '../../storage/collections';
import type {RecordBatch} from '../../storage/recordBatch';
import {putSales, removeSales} from '../../storage/saleStorage';
import type {AppDispatch} from '../types';
import {changesApplied, recordsRemoved} from './actions';

/** A payment beats a cancellation, whose log entry the server then withdraws. */
function listPaidOrderIds({orders = []}: Changes): string[] {
  return orders.filter(order => order.saleId).map(({id}) => id);
}

/** Replaces the phone's copies of `changes`, in Redux and in `batch`. Call it inside a commit. */
export async function storeChanges(
  batch: RecordBatch,
  dispatch: AppDispatch,
  changes: Changes,
): Promise<void> {
  const receivables = changes.receivables ?? [];
  await putSales(batch, changes.sales ?? []);
  await cashEntries.put(batch, changes.cashEntries ?? []);
  await deletionLogs.put(batch, changes.deletionLogs ?? []);
  await deletionLogs.remove(batch, listPaidOrderIds(changes));
  await closedReceivables.put(
    batch,
    receivables.filter(({status}) => status !== 'open'),
  );
  await closedReceivables.remove(
    batch,
    receivables.filter(({status}) => status === 'open').map(({id}) => id),
  );
  dispatch(changesApplied(changes));
}

/**
 * Replaces every record that has one of `ids` with those in `changes`, the server's versions. Call
 * it inside a commit.
 */
export async function replaceRecords(
  batch: RecordBatch,
  dispatch: AppDispatch,
  ids: string[],
  changes: Changes,
): Promise<void> {
  await removeSales(batch, ids);
  await cashEntries.remove(batch, ids);
  await deletionLogs.remove(batch, ids);
  await closedReceivables.remove(batch, ids);
  // Removing an order detaches it from the cart, so one that the server has is only replaced.
  const orderIds = new Set(changes.orders?.map(order => order.id));
  dispatch(recordsRemoved(ids.filter(id => !orderIds.has(id))));
  await storeChanges(batch, dispatch, changes);
}
