import assert from 'node:assert/strict';
import {selectStoredDates} from '../../src/features/days/selectors';
import type {
  CashEntry,
  DeletionLog,
  Order,
  Product,
  Receivable,
  Sale,
} from '../../src/models/types';
import {cashEntries, closedReceivables, deletionLogs, sales} from '../../src/storage/collections';
import {readDaySummaries} from '../../src/storage/daySummaries';
import {sumBy} from '../../src/utils/collections';
import type {TestDevice} from '../testing/testDevice';
import {listServerLevels, toNonZeroLevels, type ServerSnapshot} from './serverChecks';

/** Compares as JSON does, where an undefined property is an absent one. */
function assertSameRecords(actual: {id: string}[], expected: {id: string}[]): void {
  const normalize = (records: {id: string}[]) =>
    JSON.parse(JSON.stringify([...records].sort((a, b) => a.id.localeCompare(b.id))));
  assert.deepEqual(normalize(actual), normalize(expected));
}

function checkSlices({state}: TestDevice, {listRecords}: ServerSnapshot): void {
  assert.deepEqual([state.settings.store], listRecords('store'));
  assertSameRecords(
    Object.values(state.products.byId),
    listRecords<Product>('product').filter(product => !product.deletedAt),
  );
  assertSameRecords(
    Object.values(state.orders.byId),
    listRecords<Order>('order').filter(
      ({status, isInProgress}) => status === 'open' || (status === 'paid' && isInProgress),
    ),
  );
  assertSameRecords(
    Object.values(state.receivables.byId),
    listRecords<Receivable>('receivable').filter(({status}) => status === 'open'),
  );
}

async function checkDays(device: TestDevice, snapshot: ServerSnapshot): Promise<void> {
  const {listRecords} = snapshot;
  const isInWindow = (date = '') => date >= device.state.pull.windowStartDate;
  const dates = selectStoredDates(device.state).filter(date => isInWindow(date));
  const batch = device.createBatch();
  assertSameRecords(
    await sales.listRecords(batch, dates),
    snapshot.sales.filter(sale => isInWindow(sale.businessDate)),
  );
  assertSameRecords(
    await cashEntries.listRecords(batch, dates),
    listRecords<CashEntry>('cash_entry').filter(entry => isInWindow(entry.businessDate)),
  );
  assertSameRecords(
    await deletionLogs.listRecords(batch, dates),
    listRecords<DeletionLog>('deletion_log').filter(log => isInWindow(log.deletion.businessDate)),
  );
  assertSameRecords(
    await closedReceivables.listRecords(batch, dates),
    listRecords<Receivable>('receivable').filter(({closedDate}) => isInWindow(closedDate)),
  );
}

function summarizeSales(daySales: Sale[]) {
  const completedSales = daySales.filter(sale => !sale.void);
  const cashParts = daySales.flatMap(sale => sale.transactions).filter(t => t.method === 'cash');
  const revenue = sumBy(completedSales, sale => sale.total);
  return {
    revenue,
    revenueByMethod: revenue,
    saleCount: completedSales.length,
    voidCount: daySales.length - completedSales.length,
    cashTaken: sumBy(cashParts, transaction => transaction.amount),
    productRevenue: sumBy(completedSales, sale => sale.subtotal),
  };
}

async function checkSummaries(device: TestDevice): Promise<void> {
  const batch = device.createBatch();
  const dates = selectStoredDates(device.state).filter(
    date => date >= device.state.pull.windowStartDate,
  );
  for (const summary of await readDaySummaries(batch, dates)) {
    const {date, revenue, saleCount, voidCount, cashTaken, byMethod, byProduct} = summary;
    const revenueByMethod = sumBy(Object.values(byMethod), totals => totals.revenue);
    const productRevenue = sumBy(Object.values(byProduct), totals => totals.revenue);
    assert.deepEqual(
      {revenue, revenueByMethod, saleCount, voidCount, cashTaken, productRevenue},
      summarizeSales(await sales.listRecords(batch, [date])),
    );
  }
}

/** Checks that a fully synced device holds what the server holds. */
export async function checkDevice(device: TestDevice, snapshot: ServerSnapshot): Promise<void> {
  const levels = toNonZeroLevels(Object.entries(device.state.stock.levels));
  assert.deepEqual(levels, listServerLevels(snapshot));
  checkSlices(device, snapshot);
  await checkDays(device, snapshot);
  await checkSummaries(device);
}
