import {dayRemoved} from '../features/days/daysSlice';
import {selectStoredDates} from '../features/days/selectors';
import {retainedRowsRemoved} from '../features/outbox/outboxSlice';
import {selectRejections, selectWaitingRowCount} from '../features/outbox/selectors';
import {selectToday} from '../features/settings/selectors';
import type {RootState} from '../features/types';
import {shiftDate} from '../models/businessDate';
import type {Clock} from '../services/types';
import {cashEntries, closedReceivables, deletionLogs, sales} from '../storage/collections';
import {removeKeys} from '../storage/database';
import {listSummaryKeys} from '../storage/daySummaries';
import {storageKeys} from '../storage/keys';
import {createRange} from '../utils/collections';
import type {SyncContext} from './types';

/** Acknowledged rows are kept this long, to be pushed again if the server restores a backup. */
const OUTBOX_RETENTION_DAY_COUNT = 7;

/** The phone's own today stays even when its clock is far behind, so that numbering continues. */
function listExpiredDates(state: RootState, clock: Clock): string[] {
  if (selectWaitingRowCount(state) > 0) {
    return [];
  }
  const keptDates = [
    selectToday(state, clock),
    ...selectRejections(state).map(rejection => rejection.businessDate),
  ];
  return selectStoredDates(state).filter(
    date => date < state.pull.windowStartDate && !keptDates.includes(date),
  );
}

/** Keys go before the counters that lead to them, so an interrupted removal is repeated. */
export async function removeExpiredDays(context: SyncContext): Promise<void> {
  const {commit, database, dispatch, getState, services} = context;
  for (const date of listExpiredDates(getState(), services.clock)) {
    await commit(async batch => {
      if (!listExpiredDates(getState(), services.clock).includes(date)) {
        return;
      }
      for (const collection of [sales, cashEntries, deletionLogs, closedReceivables]) {
        await removeKeys(database, await collection.listKeys(batch, date));
      }
      await removeKeys(database, listSummaryKeys(date));
      dispatch(dayRemoved(date));
    });
  }
}

export async function removeExpiredOutboxRows(context: SyncContext): Promise<void> {
  const {checkpoints, retainedSequence} = context.getState().outbox;
  const serverDate = checkpoints.at(-1)?.date;
  const firstKeptDate = serverDate ? shiftDate(serverDate, -OUTBOX_RETENTION_DAY_COUNT) : '';
  const checkpoint = checkpoints.filter(({date}) => date < firstKeptDate).at(-1);
  if (checkpoint) {
    const sequences = createRange(retainedSequence, checkpoint.sequence);
    await removeKeys(context.database, sequences.map(storageKeys.outboxRow));
    await context.commit(() => context.dispatch(retainedRowsRemoved(checkpoint)));
  }
}
