import type {DeletionLog, Schemas} from '../../models/types';
import {deletionLogs} from '../../storage/collections';
import {api} from '../api';
import {CURSOR_PAGING} from '../cursorPaging';

export const {useListStoredDeletionLogsQuery, useListServerDeletionLogsInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      listStoredDeletionLogs: build.query<DeletionLog[], string[]>({
        query: dates => batch => deletionLogs.listRecords(batch, dates),
        providesTags: ['Records'],
      }),
      listServerDeletionLogs: build.infiniteQuery<Schemas['DeletionLogPage'], {to: string}, string>(
        {
          infiniteQueryOptions: CURSOR_PAGING,
          query: ({queryArg, pageParam}) => ({
            url: '/deletion-logs',
            params: {...queryArg, cursor: pageParam || undefined},
          }),
          keepUnusedDataFor: 0,
        },
      ),
    }),
  });
