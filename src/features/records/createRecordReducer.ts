import type {Reducer} from '@reduxjs/toolkit';
import type {Changes} from '../../models/types';
import {changesApplied, recordsRemoved} from './actions';

export interface RecordState<Item> {
  byId: Record<string, Item>;
}

/** Returns the same state when nothing changes, so that the slice is not written again. */
function updateRecords<Item extends {id: string}>(
  state: RecordState<Item>,
  records: Item[],
  removedIds: string[],
): RecordState<Item> {
  if (records.length === 0 && !removedIds.some(id => id in state.byId)) {
    return state;
  }
  const byId = {...state.byId};
  records.forEach(record => (byId[record.id] = record));
  removedIds.forEach(id => delete byId[id]);
  return {byId};
}

/** Returns the reducer of a slice that holds, by id, the records for which `isKept` is true. */
export function createRecordReducer<Item extends {id: string}>(
  getRecords: (changes: Changes) => Item[] | undefined,
  isKept: (record: Item) => boolean,
): Reducer<RecordState<Item>> {
  return (state = {byId: {}}, action) => {
    if (changesApplied.match(action)) {
      const records = getRecords(action.payload) ?? [];
      const removedIds = records.filter(record => !isKept(record)).map(record => record.id);
      return updateRecords(state, records.filter(isKept), removedIds);
    }
    return recordsRemoved.match(action) ? updateRecords(state, [], action.payload) : state;
  };
}

export function isNotDeleted(record: {deletedAt?: string}): boolean {
  return record.deletedAt === undefined;
}
