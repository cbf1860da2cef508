import {summarizeCashDay, type CashDay} from '../../models/cash';
import {createDayTotals, type DayTotals} from '../../models/daySummary';
import {cashEntries} from '../../storage/collections';
import {readDayTotals} from '../../storage/daySummaries';
import type {RecordBatch} from '../../storage/recordBatch';
import {api} from '../api';

export interface CashDayWithSales extends CashDay {
  date: string;
  totals: DayTotals;
}

export async function readCashDay(batch: RecordBatch, date: string): Promise<CashDayWithSales> {
  const [totals = createDayTotals()] = await readDayTotals(batch, [date]);
  const entries = await cashEntries.listRecords(batch, [date]);
  return {date, totals, ...summarizeCashDay(totals.cashTaken, entries)};
}

export const {useGetCashDayQuery} = api.injectEndpoints({
  endpoints: build => ({
    getCashDay: build.query<CashDayWithSales, string>({
      query: date => batch => readCashDay(batch, date),
      providesTags: ['Records'],
    }),
  }),
});
