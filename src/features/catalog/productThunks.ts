import {assertInRange} from '../../models/actionError';
import {
  MAX_DELTA_THOUSANDTHS,
  MAX_PRODUCT_COUNT,
  MAX_STOCK_THOUSANDTHS,
  MAX_VARIANT_COUNT,
} from '../../models/limits';
import {validateProduct, type ProductDraft} from '../../models/product';
import {applyStockDeltas, toStockDelta, type StockLevels} from '../../models/stock';
import {toOptionalNote} from '../../models/text';
import type {Product, StockMovement} from '../../models/types';
import {sumBy} from '../../utils/collections';
import {createUserAction, requireRecord, type UserActionContext} from '../records/userAction';
import {requirePermission} from '../staff/selectors';
import {selectStockLevels} from '../stock/selectors';
import type {AppThunk, RootState} from '../types';

export interface ProductInput {
  product: ProductDraft;
  /** The quantities to set, by product or variant id. Leave out a level that was not edited. */
  stockCounts?: StockLevels;
}

function createCountMovements(
  {state, stamp, createId}: UserActionContext,
  {product, stockCounts = {}}: ProductInput,
): StockMovement[] {
  const levels = selectStockLevels(state);
  const movements = Object.entries(stockCounts).map(([stockId, count]): StockMovement => {
    assertInRange('invalidStock', count, -MAX_STOCK_THOUSANDTHS, MAX_STOCK_THOUSANDTHS);
    const deltaThousandths = count - (levels[stockId] ?? 0);
    assertInRange('invalidStock', Math.abs(deltaThousandths), 0, MAX_DELTA_THOUSANDTHS);
    return {
      id: createId(),
      productId: product.id,
      variantId: stockId === product.id ? undefined : stockId,
      deltaThousandths,
      reason: stockId in levels || count < 0 ? 'correction' : 'restock',
      employeeId: stamp.employeeId,
      at: stamp.at,
    };
  });
  return movements.filter(movement => movement.deltaThousandths !== 0);
}

function assertCatalogLimits(state: RootState, savedProducts: Product[]): void {
  const productsById = {...state.products.byId};
  savedProducts.forEach(product => (productsById[product.id] = product));
  const products = Object.values(productsById);
  const variantCount = sumBy(products, product => product.variants.length);
  assertInRange('productLimit', products.length, 0, MAX_PRODUCT_COUNT);
  assertInRange('variantLimit', variantCount, 0, MAX_VARIANT_COUNT);
}

/** Creates or replaces products in one commit, with one Outbox row each. */
export function saveProducts(inputs: ProductInput[]): AppThunk {
  return createUserAction('canEditProducts', context => {
    const {state} = context;
    const saves = inputs.map(input => ({
      product: {
        ...validateProduct(input.product),
        updatedAt: context.getUpdatedAt(state.products.byId[input.product.id]),
      },
      movements: createCountMovements(context, input),
    }));
    const products = saves.map(save => save.product);
    const stockDeltas = saves.flatMap(save => save.movements).map(toStockDelta);
    assertCatalogLimits(state, products);
    if (stockDeltas.length > 0) {
      requirePermission(state, 'canEditStock');
    }
    return context.submit(
      saves.map(saveProduct => ({saveProduct})),
      {products, stockLevels: applyStockDeltas(selectStockLevels(state), stockDeltas)},
    );
  });
}

export function setProductSoldOut(productId: string, isSoldOut: boolean): AppThunk {
  return createUserAction('canEditProducts', ({state, getUpdatedAt, submit}) => {
    const previous = requireRecord(state.products.byId, productId);
    const product = {...previous, isSoldOut, updatedAt: getUpdatedAt(previous)};
    return submit([{saveProduct: {product, movements: []}}], {products: [product]});
  });
}

export function deleteProduct(productId: string, reason = ''): AppThunk {
  return createUserAction('canEditProducts', ({state, stamp, submit}) => {
    const product = requireRecord(state.products.byId, productId);
    const deletion = {...stamp, reason: toOptionalNote(reason) ?? ''};
    const {name: title, price: amount} = product;
    return submit([{deleteProduct: {productId, deletion}}], {
      products: [{...product, deletedAt: stamp.at}],
      deletionLogs: [{id: productId, entity: 'product', title, amount, lines: [], deletion}],
    });
  });
}
