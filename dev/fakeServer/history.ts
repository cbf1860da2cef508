import {compareSalesOldestFirst, sumTransactions, toSaleEntry} from '../../src/models/sale';
import {filterSaleEntries, type SaleFilter} from '../../src/models/saleFilter';
import type {Schemas} from '../../src/models/types';
import {sumBy} from '../../src/utils/collections';
import type {FakeStore} from './fakeStore';
import type {FakeRequest} from './types';

/** Returns every matching sale as one page. */
export function listSales(store: FakeStore, query: FakeRequest['query']): Schemas['SalePage'] {
  const {from = '', to = ''} = query;
  const filter = query as SaleFilter;
  const {sales: allSales = []} = store.toChanges(store.listEntries());
  const sales = allSales
    .filter(sale => sale.businessDate >= from && sale.businessDate <= to)
    .filter(sale => filterSaleEntries([toSaleEntry(sale)], filter).length > 0)
    .sort((a, b) => compareSalesOldestFirst(b, a));
  const days = [...new Set(sales.map(sale => sale.businessDate))].map(date => {
    const daySales = sales.filter(sale => sale.businessDate === date && !sale.void);
    const revenue = sumBy(daySales, sale =>
      filter.method ? sumTransactions(sale, filter.method) : sale.total,
    );
    return {key: date, revenue, saleCount: daySales.length};
  });
  return {sales, days};
}

/** Returns every entry up to `to` as one page. */
export function listDeletionLogs(
  store: FakeStore,
  {to = ''}: FakeRequest['query'],
): Schemas['DeletionLogPage'] {
  const {deletionLogs = []} = store.toChanges(store.listEntries());
  return {deletionLogs: deletionLogs.filter(log => log.deletion.businessDate <= to).reverse()};
}
