import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from '../../models/types';
import {signedIn} from '../session/sessionSlice';

interface PullState {
  syncEpoch: string;
  revision: number;
  baselineRevision?: number;
  windowStartDate: string;
  /** The server's time when a pull last reached the end. Absent during the first download. */
  lastSyncedAt?: string;
  /** Records to replace with the server's version, or remove, once the Outbox is empty. */
  staleIds: string[];
}

const initialState: PullState = {syncEpoch: '', revision: 0, windowStartDate: '', staleIds: []};

export type PullProgress = Omit<Schemas['PullResponse'], 'changes' | 'account'>;

export const pullSlice = createSlice({
  name: 'pull',
  initialState,
  reducers: {
    pagePulled(state, {payload: page}: PayloadAction<PullProgress>) {
      state.revision = page.revision;
      state.baselineRevision ??= page.baselineRevision;
      state.windowStartDate = page.windowStartDate;
      if (!page.hasMore) {
        state.lastSyncedAt = page.serverTime;
      }
    },
    syncEpochChanged(state, {payload: syncEpoch}: PayloadAction<string>) {
      state.syncEpoch = syncEpoch;
      state.revision = 0;
      state.baselineRevision = 0;
    },
    recordsMarkedStale(state, {payload: ids}: PayloadAction<string[]>) {
      state.staleIds = [...new Set([...state.staleIds, ...ids])];
    },
    recordsRefreshed(state, {payload: ids}: PayloadAction<string[]>) {
      state.staleIds = state.staleIds.filter(id => !ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, {payload: session}) => {
      // A stored epoch stays, so that the next sync notices a backup restored in the meantime.
      state.syncEpoch ||= session.syncEpoch;
    }),
});

export const {pagePulled, syncEpochChanged, recordsMarkedStale, recordsRefreshed} =
  pullSlice.actions;
