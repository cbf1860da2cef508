import type {DateRange} from '../../models/businessDate';
import type {DatedTotals} from '../../models/daySummary';
import type {SaleEntry} from '../../models/sale';
import {filterSaleEntries, type SaleFilter} from '../../models/saleFilter';
import type {StoredSales} from '../../models/saleList';
import type {GroupTotals, Schemas} from '../../models/types';
import {sales} from '../../storage/collections';
import {readDayTotals} from '../../storage/daySummaries';
import type {RecordBatch} from '../../storage/recordBatch';
import {sumBy} from '../../utils/collections';
import {api} from '../api';
import {CURSOR_PAGING} from '../cursorPaging';

export interface StoredSalesRequest {
  /** Newest first. */
  dates: string[];
  filter: SaleFilter;
  /** Whole days are read until this many sales match. */
  minimumCount: number;
}

function toGroupTotals(totals: DatedTotals, {method}: SaleFilter): GroupTotals {
  const {revenue = 0, saleCount = 0} = (method ? totals.byMethod[method] : totals) ?? {};
  return {key: totals.date, revenue, saleCount};
}

export async function readStoredSales(
  batch: RecordBatch,
  {dates, filter, minimumCount}: StoredSalesRequest,
): Promise<StoredSales> {
  const days = (await readDayTotals(batch, dates)).map(totals => toGroupTotals(totals, filter));
  let entries: SaleEntry[] = [];
  for (const date of dates) {
    if (entries.length >= minimumCount) {
      return {entries, days, hasMore: true};
    }
    entries = entries.concat(filterSaleEntries(await sales.listEntries(batch, [date]), filter));
  }
  return {entries, days, hasMore: false};
}

export const {useListStoredSalesQuery, useListServerSalesInfiniteQuery, useCountPaidTwiceQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      listStoredSales: build.query<StoredSales, StoredSalesRequest>({
        query: request => batch => readStoredSales(batch, request),
        providesTags: ['Records'],
        keepUnusedDataFor: 0,
      }),
      listServerSales: build.infiniteQuery<Schemas['SalePage'], DateRange & SaleFilter, string>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({queryArg, pageParam}) => ({
          url: '/sales',
          params: {...queryArg, cursor: pageParam || undefined},
        }),
        keepUnusedDataFor: 0,
      }),
      countPaidTwice: build.query<number, string[]>({
        query: dates => async batch =>
          sumBy(await readDayTotals(batch, dates), totals => totals.paidTwiceCount),
        providesTags: ['Records'],
      }),
    }),
  });
