import {createSelector} from '@reduxjs/toolkit';
import type {Action, PushRow} from '../../models/types';
import {storageKeys} from '../../storage/keys';
import type {RecordBatch} from '../../storage/recordBatch';
import {isDefined} from '../../utils/collections';
import {api} from '../api';
import type {Rejection} from './outboxSlice';
import {selectRejections} from './selectors';

export interface RejectedRecord {
  recordId: string;
  /** Why the first row was rejected. It holds back the others. */
  code: Rejection['code'];
  sequences: number[];
}

export const selectRejectedRecords = createSelector([selectRejections], rejections => {
  const recordsById = new Map<string, RejectedRecord>();
  for (const {recordId, code, sequence} of rejections) {
    const record = recordsById.get(recordId) ?? {recordId, code, sequences: []};
    record.sequences.push(sequence);
    recordsById.set(recordId, record);
  }
  return [...recordsById.values()];
});

export const {useListRejectedActionsQuery} = api.injectEndpoints({
  endpoints: build => ({
    listRejectedActions: build.query<Action[], number[]>({
      query: sequences => async (batch: RecordBatch) => {
        const rows = await batch.read<PushRow>(sequences.map(storageKeys.rejectedRow));
        return rows.filter(isDefined).map(row => row.action);
      },
      providesTags: ['Records'],
      keepUnusedDataFor: 0,
    }),
  }),
});
