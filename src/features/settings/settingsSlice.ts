import {createSlice} from '@reduxjs/toolkit';
import type {Store} from '../../models/types';
import {changesApplied} from '../records/actions';

interface SettingsState {
  store?: Store;
  /** True once the store has had a product, even one that was deleted since. */
  isCurrencyLocked: boolean;
}

const initialState: SettingsState = {isCurrencyLocked: false};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(changesApplied, (state, {payload: {store, products}}) => {
      if (store) {
        state.store = store;
      }
      if (products?.length) {
        state.isCurrencyLocked = true;
      }
    }),
});
