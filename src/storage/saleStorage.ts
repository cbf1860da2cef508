import type {LocalSale} from '../models/sale';
import {isDefined} from '../utils/collections';
import {sales} from './collections';
import {updateDaySummaries} from './daySummaries';
import type {RecordBatch} from './recordBatch';

async function subtractStoredSales(batch: RecordBatch, ids: string[]): Promise<void> {
  const storedSales = await sales.find(batch, ids);
  await updateDaySummaries(batch, storedSales.filter(isDefined), -1);
}

/** Adds or replaces sales, with distinct ids, and updates the daily summaries to match. */
export async function putSales(batch: RecordBatch, newSales: LocalSale[]): Promise<void> {
  const ids = newSales.map(sale => sale.id);
  await subtractStoredSales(batch, ids);
  await updateDaySummaries(batch, newSales, 1);
  await sales.put(batch, newSales);
}

export async function removeSales(batch: RecordBatch, ids: string[]): Promise<void> {
  await subtractStoredSales(batch, ids);
  await sales.remove(batch, ids);
}
