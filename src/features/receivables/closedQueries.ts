import type {Receivable, Schemas} from '../../models/types';
import {closedReceivables} from '../../storage/collections';
import {api} from '../api';
import {CURSOR_PAGING} from '../cursorPaging';

export const {useListStoredClosedReceivablesQuery, useListOlderClosedReceivablesInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      /** Reads the paid and voided debts that were closed on the given dates, from the phone. */
      listStoredClosedReceivables: build.query<Receivable[], string[]>({
        query: dates => batch => closedReceivables.listRecords(batch, dates),
        providesTags: ['Records'],
      }),
      /** Pages those that were closed up to the given date, from the server. */
      listOlderClosedReceivables: build.infiniteQuery<Schemas['ReceivablePage'], string, string>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({queryArg: to, pageParam}) => ({
          url: '/receivables',
          params: {to, cursor: pageParam || undefined},
        }),
      }),
    }),
  });
