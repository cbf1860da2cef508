import {createSlice} from '@reduxjs/toolkit';
import type {Store} from '../../models/types';
import {changesApplied} from '../records/actions';

interface SettingsState {
  store?: Store;
  /** True once the store has had a product or another record with an amount in its currency. */
  isCurrencyLocked: boolean;
}

const initialState: SettingsState = {isCurrencyLocked: false};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(changesApplied, (state, {payload: changes}) => {
      const {store, products, orders, sales, cashEntries} = changes;
      if (store) {
        state.store = store;
      }
      if ([products, orders, sales, cashEntries].some(records => records?.length)) {
        state.isCurrencyLocked = true;
      }
    }),
});
