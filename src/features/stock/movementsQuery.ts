import type {Schemas} from '../../models/types';
import {api} from '../api';
import {CURSOR_PAGING} from '../cursorPaging';

export const {useListStockMovementsInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listStockMovements: build.infiniteQuery<Schemas['StockMovementPage'], string, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({queryArg: productId, pageParam}) => ({
        url: `/products/${productId}/movements`,
        params: {cursor: pageParam || undefined},
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
