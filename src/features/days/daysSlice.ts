import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Changes} from '../../models/types';
import {changesApplied} from '../records/actions';

interface DaysState {
  /** Has every date with stored records, so that old days are found without listing keys. */
  highestNumberByDate: Record<string, number>;
}

const initialState: DaysState = {highestNumberByDate: {}};

function listDatedRecords(changes: Changes): {businessDate: string; number?: number}[] {
  return [
    // The number of an order that was left open overnight belongs to the day that it was opened.
    ...(changes.sales ?? []).map(sale =>
      sale.orderDate ? {businessDate: sale.businessDate} : sale,
    ),
    ...(changes.orders ?? []),
    ...(changes.cashEntries ?? []),
    ...(changes.deletionLogs ?? []).map(log => log.deletion),
    ...(changes.receivables ?? []).flatMap(({closedDate}) =>
      closedDate ? [{businessDate: closedDate}] : [],
    ),
  ];
}

export const daysSlice = createSlice({
  name: 'days',
  initialState,
  reducers: {
    dayRemoved(state, {payload: date}: PayloadAction<string>) {
      delete state.highestNumberByDate[date];
    },
  },
  extraReducers: builder =>
    builder.addCase(changesApplied, ({highestNumberByDate}, {payload: changes}) => {
      for (const {businessDate, number = 0} of listDatedRecords(changes)) {
        if (number > (highestNumberByDate[businessDate] ?? -1)) {
          highestNumberByDate[businessDate] = number;
        }
      }
    }),
});

export const {dayRemoved} = daysSlice.actions;
