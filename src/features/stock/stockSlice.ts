import {createSlice} from '@reduxjs/toolkit';
import type {StockLevels} from '../../models/stock';
import {changesApplied, recordsRemoved} from '../records/actions';

const initialState: {levels: StockLevels} = {levels: {}};

export const stockSlice = createSlice({
  name: 'stock',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(changesApplied, (state, {payload: {stockLevels = []}}) => {
        stockLevels.forEach(level => (state.levels[level.id] = level.quantityThousandths));
      })
      .addCase(recordsRemoved, (state, {payload: ids}) => {
        ids.forEach(id => delete state.levels[id]);
      }),
});
