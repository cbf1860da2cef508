import type {LocalSale} from '../../models/sale';
import type {Receivable} from '../../models/types';
import {closedReceivables, sales} from '../../storage/collections';
import type {RecordBatch} from '../../storage/recordBatch';
import type {RootState} from '../types';

export interface SaleDetails {
  sale: LocalSale;
  receivable?: Receivable;
}

/** Returns the phone's copies, which can have unsynced changes. An open debt outlasts its sale. */
export async function readStoredSaleDetails(
  batch: RecordBatch,
  state: RootState,
  saleId: string,
): Promise<Partial<SaleDetails>> {
  const [sale] = await sales.find(batch, [saleId]);
  const [closedReceivable] = await closedReceivables.find(batch, [saleId]);
  return {sale, receivable: state.receivables.byId[saleId] ?? closedReceivable};
}
