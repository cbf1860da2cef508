import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from '../../models/types';
import {syncEpochChanged} from '../sync/pullSlice';

export interface Rejection {
  sequence: number;
  recordId: string;
  code: Schemas['RejectionCode'] | Schemas['ErrorCode'];
  /** Rows of the same record below this sequence were already waiting, and are held back too. */
  queueEndSequence: number;
  /** Keeps that day's records on the phone. */
  businessDate?: string;
}

/** Every row below `sequence` had been acknowledged by the end of the server's `date`. */
export interface Checkpoint {
  date: string;
  sequence: number;
}

/** Rows from `retainedSequence` are stored; those from `headSequence` still have to be pushed. */
interface OutboxState {
  retainedSequence: number;
  headSequence: number;
  nextSequence: number;
  waitingSaleCount: number;
  /** Failed pushes since the last answered one. */
  tries: number;
  rejections: Rejection[];
  checkpoints: Checkpoint[];
}

const initialState: OutboxState = {
  retainedSequence: 0,
  headSequence: 0,
  nextSequence: 0,
  waitingSaleCount: 0,
  tries: 0,
  rejections: [],
  checkpoints: [],
};

interface RowCounts {
  rowCount: number;
  saleCount: number;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    rowsAppended(state, {payload}: PayloadAction<RowCounts>) {
      state.nextSequence += payload.rowCount;
      state.waitingSaleCount += payload.saleCount;
    },
    rowsAnswered(state, {payload}: PayloadAction<RowCounts & {rejections: Rejection[]}>) {
      state.headSequence += payload.rowCount;
      // Rows that are pushed again after a restored backup were not counted as waiting sales.
      state.waitingSaleCount = Math.max(0, state.waitingSaleCount - payload.saleCount);
      state.tries = 0;
      state.rejections.push(...payload.rejections);
    },
    pushFailed(state) {
      state.tries += 1;
    },
    rejectionsRemoved(state, {payload: sequences}: PayloadAction<number[]>) {
      const removedSequences = new Set(sequences);
      state.rejections = state.rejections.filter(({sequence}) => !removedSequences.has(sequence));
    },
    checkpointReached(state, {payload: date}: PayloadAction<string>) {
      const lastCheckpoint = state.checkpoints.at(-1);
      if (lastCheckpoint?.date === date) {
        lastCheckpoint.sequence = state.headSequence;
      } else {
        state.checkpoints.push({date, sequence: state.headSequence});
      }
    },
    retainedRowsRemoved(state, {payload: checkpoint}: PayloadAction<Checkpoint>) {
      state.retainedSequence = checkpoint.sequence;
      state.checkpoints = state.checkpoints.filter(({date}) => date > checkpoint.date);
    },
  },
  extraReducers: builder =>
    builder.addCase(syncEpochChanged, state => {
      state.headSequence = state.retainedSequence;
      state.checkpoints = [];
    }),
});

export const {
  rowsAppended,
  rowsAnswered,
  pushFailed,
  rejectionsRemoved,
  checkpointReached,
  retainedRowsRemoved,
} = outboxSlice.actions;
