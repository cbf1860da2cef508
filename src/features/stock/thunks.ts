import {ActionError, assertInRange} from '../../models/actionError';
import {MAX_STOCK_THOUSANDTHS} from '../../models/limits';
import {applyStockDeltas, listStockIds, toStockDelta} from '../../models/stock';
import type {StockMovement} from '../../models/types';
import {createUserAction, requireRecord} from '../records/userAction';
import type {AppThunk} from '../types';
import {selectStockLevels} from './selectors';

export interface StockAdjustment extends Pick<
  StockMovement,
  'productId' | 'variantId' | 'deltaThousandths'
> {
  reason: 'restock' | 'waste' | 'correction';
}

export function adjustStock(adjustment: StockAdjustment): AppThunk {
  return createUserAction('canEditStock', ({state, stamp, createId, submit}) => {
    const product = requireRecord(state.products.byId, adjustment.productId);
    const stockId = adjustment.variantId ?? product.id;
    if (!listStockIds(product).includes(stockId)) {
      throw new ActionError('notFound', `product ${product.id} tracks no stock level ${stockId}`);
    }
    assertInRange('invalidStock', Math.abs(adjustment.deltaThousandths), 1, MAX_STOCK_THOUSANDTHS);
    const movement = {...adjustment, id: createId(), employeeId: stamp.employeeId, at: stamp.at};
    return submit([{adjustStock: movement}], {
      stockLevels: applyStockDeltas(selectStockLevels(state), [toStockDelta(movement)]),
    });
  });
}
