import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ConnectionState {
  /** What the phone reports. It triggers a sync, but never forbids one. */
  isNetworkConnected: boolean;
  isSyncing: boolean;
  hasSyncFailed: boolean;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  isSyncing: false,
  hasSyncFailed: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, {payload: isConnected}: PayloadAction<boolean>) {
      state.isNetworkConnected = isConnected;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncEnded(state, {payload: {hasFailed}}: PayloadAction<{hasFailed: boolean}>) {
      state.isSyncing = false;
      state.hasSyncFailed = hasFailed;
      state.isNetworkConnected ||= !hasFailed;
    },
  },
});

export const {networkChanged, syncStarted, syncEnded} = connectionSlice.actions;
