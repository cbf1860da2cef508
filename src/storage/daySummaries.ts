import {
  addLineToProductTotals,
  addSaleToDayTotals,
  createDayTotals,
  getProductKey,
} from '../models/daySummary';
import type {
  DatedTotals,
  DaySummary,
  DayTotals,
  ProductTotalsByKey,
  Sign,
} from '../models/daySummary';
import type {Sale} from '../models/types';
import {createRange} from '../utils/collections';
import {storageKeys} from './keys';
import type {RecordBatch} from './recordBatch';

/** Product totals are sharded, so that a sale rewrites only the shards of its own products. */
const SHARD_COUNT = 8;

function getShardKey(date: string, productKey: string): string {
  const firstHexDigit = parseInt(productKey.charAt(0), 16);
  return storageKeys.dayProductTotals(date, firstHexDigit % SHARD_COUNT);
}

function listShardKeys(date: string): string[] {
  return createRange(0, SHARD_COUNT).map(index => storageKeys.dayProductTotals(date, index));
}

export function listSummaryKeys(date: string): string[] {
  return [storageKeys.dayTotals(date), ...listShardKeys(date)];
}

/** Adds `sales` to their days' summaries, or subtracts them when `sign` is -1. */
export async function updateDaySummaries(
  batch: RecordBatch,
  sales: Sale[],
  sign: Sign,
): Promise<void> {
  await batch.load(
    sales.flatMap(({businessDate, lines}) => [
      storageKeys.dayTotals(businessDate),
      ...lines.map(line => getShardKey(businessDate, getProductKey(line))),
    ]),
  );
  for (const sale of sales) {
    const totalsKey = storageKeys.dayTotals(sale.businessDate);
    const totals = batch.get<DayTotals>(totalsKey) ?? createDayTotals();
    addSaleToDayTotals(totals, sale, sign);
    batch.write(totalsKey, totals);
    for (const line of sale.void ? [] : sale.lines) {
      const shardKey = getShardKey(sale.businessDate, getProductKey(line));
      const shard = batch.get<ProductTotalsByKey>(shardKey) ?? {};
      addLineToProductTotals(shard, line, sign);
      batch.write(shardKey, shard);
    }
  }
}

/** Returns the totals of each date, in order, without the totals by product. */
export async function readDayTotals(batch: RecordBatch, dates: string[]): Promise<DatedTotals[]> {
  const totals = await batch.read<DayTotals>(dates.map(storageKeys.dayTotals));
  return dates.map((date, index) => ({date, ...(totals[index] ?? createDayTotals())}));
}

export async function readDaySummaries(batch: RecordBatch, dates: string[]): Promise<DaySummary[]> {
  await batch.load(dates.flatMap(listSummaryKeys));
  return dates.map(date => ({
    date,
    ...(batch.get<DayTotals>(storageKeys.dayTotals(date)) ?? createDayTotals()),
    byProduct: Object.assign({}, ...listShardKeys(date).map(key => batch.get(key))),
  }));
}
