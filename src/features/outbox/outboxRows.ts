import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {getRecordId} from '../../models/action';
import type {Action, PushRow} from '../../models/types';
import {storageKeys} from '../../storage/keys';
import type {RecordBatch} from '../../storage/recordBatch';
import type {RootState, ThunkExtra} from '../types';
import {rowsAppended} from './outboxSlice';

type SyncThunk = ThunkAction<void, RootState, ThunkExtra, UnknownAction>;

export function countSales(rows: PushRow[]): number {
  return rows.filter(row => row.action.completeSale).length;
}

/** Puts `rows` at the end of the Outbox. Dispatch it inside a commit. */
export function enqueueRows(batch: RecordBatch, rows: PushRow[]): SyncThunk {
  return (dispatch, getState) => {
    const {nextSequence} = getState().outbox;
    rows.forEach((row, index) => batch.write(storageKeys.outboxRow(nextSequence + index), row));
    dispatch(rowsAppended({rowCount: rows.length, saleCount: countSales(rows)}));
  };
}

/** Gives each action its idempotency key, and enqueues it. */
export function appendOutboxRows(batch: RecordBatch, actions: Action[]): SyncThunk {
  return (dispatch, _, {services: {random}}) => {
    const rows = actions.map(action => ({
      id: random.createUuid(),
      recordId: getRecordId(action),
      action,
    }));
    dispatch(enqueueRows(batch, rows));
  };
}
