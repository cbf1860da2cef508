import {useEffect, useMemo, useRef} from 'react';

import {selectStockLevels} from '../../features/stock/selectors';
import {useListStockMovementsInfiniteQuery} from '../../features/stock/movementsQuery';
import {selectIsOffline} from '../../features/sync/selectors';
import {selectWaitingRowCount} from '../../features/outbox/selectors';
import {useAppSelector} from '../../hooks/redux';
import {getTotalStock} from '../../models/stock';
import type {Product} from '../../models/types';

/** Pages the product's movements, and reloads them once the server has caught up with a change. */
export function useStockMovements(product: Product) {
  const query = useListStockMovementsInfiniteQuery(product.id, {refetchOnMountOrArgChange: true});
  const {data, isFetching, refetch} = query;
  const hasWaitingRows = useAppSelector(state => selectWaitingRowCount(state) > 0);
  const isOffline = useAppSelector(selectIsOffline);
  const totalStock = useAppSelector(state => getTotalStock(product, selectStockLevels(state)));
  const syncedStock = hasWaitingRows || isOffline ? undefined : totalStock;
  const previousSyncedStock = useRef(syncedStock);
  const isStale = useRef(false);

  useEffect(() => {
    isStale.current ||= syncedStock !== previousSyncedStock.current;
    previousSyncedStock.current = syncedStock;
    // RTK Query ignores a refetch during a request, whose answer may predate the change.
    if (isStale.current && syncedStock !== undefined && !isFetching) {
      isStale.current = false;
      void refetch();
    }
  }, [syncedStock, isFetching, refetch]);

  const movements = useMemo(() => data?.pages.flatMap(page => page.movements), [data]);
  return {query, movements, totalStock, hasWaitingRows};
}
