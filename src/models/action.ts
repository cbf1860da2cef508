import {isDefined} from '../utils/collections';
import {listLineDeltas, toStockDelta} from './stock';
import type {Action} from './types';

/** Stands for the store's settings, which have no id of their own. */
const STORE_RECORD_ID = '00000000-0000-4000-8000-000000000000';

/** Returns the record that `action` belongs to. A rejection also holds back its later actions. */
export function getRecordId(action: Action): string {
  const record =
    action.savePosition ??
    action.saveEmployee ??
    action.saveCategory ??
    action.saveModifierGroup ??
    action.saveProduct?.product ??
    action.saveOrder?.order ??
    action.completeSale?.sale ??
    action.recordCashEntry;
  return (
    record?.id ??
    (action.deleteProduct ?? action.adjustStock)?.productId ??
    (action.cancelOrder ?? action.markOrderReady)?.orderId ??
    action.voidSale?.saleId ??
    action.recordRepayment?.receivableId ??
    STORE_RECORD_ID
  );
}

/** Returns the business date of the stored records that `action` created, if it created any. */
export function getActionDate(action: Action): string | undefined {
  const deletion = (action.voidSale ?? action.cancelOrder ?? action.deleteProduct)?.deletion;
  return (action.completeSale?.sale ?? action.recordRepayment ?? action.recordCashEntry ?? deletion)
    ?.businessDate;
}

/** Returns the ids of the records that the phone changed when it applied `action`. */
export function listNamedIds(action: Action): string[] {
  const sale = action.completeSale?.sale;
  const movements = [...(action.saveProduct?.movements ?? []), action.adjustStock];
  const stockDeltas = [
    ...movements.filter(isDefined).map(toStockDelta),
    ...listLineDeltas(sale?.lines ?? [], -1),
  ];
  return [
    getRecordId(action),
    sale?.orderId,
    action.recordRepayment?.id,
    ...stockDeltas.map(delta => delta.stockId),
  ].filter(isDefined);
}
