import {listDates, shiftDate} from '../../models/businessDate';
import type {DatedTotals, ProductTotalsByKey} from '../../models/daySummary';
import {readDaySummaries, readDayTotals} from '../../storage/daySummaries';
import type {RecordBatch} from '../../storage/recordBatch';
import {api} from '../api';

const DAY_COUNT = 30;

export interface DashboardTotals {
  /** The last 30 days, oldest first and ending today. */
  days: DatedTotals[];
  todayByProduct: ProductTotalsByKey;
}

/** Reads only daily summaries, so the cost does not depend on the number of sales. */
export async function readDashboard(batch: RecordBatch, today: string): Promise<DashboardTotals> {
  const dates = listDates({from: shiftDate(today, 1 - DAY_COUNT), to: today});
  const days = await readDayTotals(batch, dates);
  const [summary] = await readDaySummaries(batch, [today]);
  return {days, todayByProduct: summary?.byProduct ?? {}};
}

export const {useGetDashboardQuery} = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<DashboardTotals, string>({
      query: today => batch => readDashboard(batch, today),
      providesTags: ['Records'],
    }),
  }),
});
