import {formatOrderNumber} from '../../models/order';
import {calculateRefund} from '../../models/receivable';
import type {LocalSale} from '../../models/sale';
import {applyStockDeltas, listLineDeltas} from '../../models/stock';
import {requireReason} from '../../models/text';
import {createUserAction} from '../records/userAction';
import {selectStockLevels} from '../stock/selectors';
import type {AppThunk} from '../types';
import {readStoredSaleDetails, type SaleDetails} from './storedSaleDetails';

/** The phone's own copies take precedence; `details` serves for a sale that it no longer holds. */
export function voidSale(details: SaleDetails, reason: string): AppThunk {
  return createUserAction('canDelete', async ({state, batch, stamp, submit}) => {
    const deletion = {...stamp, reason: requireReason(reason)};
    const saleId = details.sale.id;
    const stored = await readStoredSaleDetails(batch, state, saleId);
    const sale = stored.sale ?? details.sale;
    if (sale.void) {
      return;
    }
    const receivable = stored.receivable ?? details.receivable;
    const order = state.orders.byId[sale.orderId];
    const cashRefund = calculateRefund(sale, receivable).cash;
    const voidedSale: LocalSale = {...sale, void: deletion, isUnsynced: true};
    // Only the server knows which lines of a sale that was paid twice moved stock.
    const restoredLines = sale.isPaidTwice ? [] : sale.lines;
    const {lines, total: amount} = sale;
    const title = formatOrderNumber(sale);
    await submit([{voidSale: {saleId, cashRefund, deletion}}], {
      sales: [voidedSale],
      orders: order && [{...order, status: 'cancelled'}],
      receivables: receivable && [
        {...receivable, status: 'cancelled', closedDate: stamp.businessDate},
      ],
      stockLevels: applyStockDeltas(selectStockLevels(state), listLineDeltas(restoredLines, 1)),
      cashEntries: cashRefund ? [{...stamp, id: saleId, kind: 'refund', amount: cashRefund}] : [],
      deletionLogs: [{id: saleId, entity: 'transaction', title, amount, lines, deletion}],
    });
  });
}
