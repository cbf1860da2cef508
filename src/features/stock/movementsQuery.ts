import type {Schemas} from '../../models/types';
import {api} from '../api';

export const {useListStockMovementsInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listStockMovements: build.infiniteQuery<Schemas['StockMovementPage'], string, string>({
      infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
      query: ({queryArg: productId, pageParam}) => ({
        url: `/products/${productId}/movements`,
        params: {cursor: pageParam || undefined},
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
