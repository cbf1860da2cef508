import {toSaleEntry, type LocalSale, type SaleEntry} from '../models/sale';
import type {CashEntry, DeletionLog, Receivable} from '../models/types';
import {DayCollection} from './dayCollection';

function toIdEntry({id}: {id: string}) {
  return {id};
}

/** Write sales through `saleStorage.ts`, which keeps the daily summaries equal to them. */
export const sales = new DayCollection<LocalSale, SaleEntry>(
  'sale',
  sale => sale.businessDate,
  toSaleEntry,
);

export const cashEntries = new DayCollection<CashEntry>(
  'cashEntry',
  entry => entry.businessDate,
  toIdEntry,
);

export const deletionLogs = new DayCollection<DeletionLog>(
  'deletionLog',
  log => log.deletion.businessDate,
  toIdEntry,
);

export const closedReceivables = new DayCollection<Receivable>(
  'closedReceivable',
  receivable => receivable.closedDate ?? receivable.businessDate,
  toIdEntry,
);
