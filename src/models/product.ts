import {assertInRange} from './actionError';
import {
  MAX_MODIFIER_GROUPS_PER_PRODUCT,
  MAX_STOCK_THOUSANDTHS,
  MAX_UNIT_PRICE,
  MAX_VARIANTS_PER_PRODUCT,
} from './limits';
import {requireName} from './text';
import type {Product} from './types';

export type ProductDraft = Omit<Product, 'updatedAt' | 'deletedAt'>;

/** Returns a product that is sold by the piece, without stock, with `fields` applied. */
export function createProductDraft(
  fields: Pick<Product, 'id' | 'name' | 'price'> & Partial<ProductDraft>,
): ProductDraft {
  return {
    unitType: 'piece',
    unitLabel: 'pcs',
    tracksStock: false,
    lowStockThousandths: 0,
    isSoldOut: false,
    variants: [],
    modifierGroupIds: [],
    ...fields,
  };
}

export function assertPrice(price: number): void {
  assertInRange('invalidPrice', price, 0, MAX_UNIT_PRICE);
}

/** Returns `draft` with cleaned names, or throws if the server would refuse it. */
export function validateProduct(draft: ProductDraft): ProductDraft {
  assertPrice(draft.price);
  assertPrice(draft.cost ?? 0);
  assertInRange('invalidStock', draft.lowStockThousandths, 0, MAX_STOCK_THOUSANDTHS);
  assertInRange('variantLimit', draft.variants.length, 0, MAX_VARIANTS_PER_PRODUCT);
  assertInRange('modifierLimit', draft.modifierGroupIds.length, 0, MAX_MODIFIER_GROUPS_PER_PRODUCT);
  draft.variants.forEach(variant => assertPrice(draft.price + variant.priceDelta));
  return {
    ...draft,
    name: requireName(draft.name),
    variants: draft.variants.map(variant => ({...variant, name: requireName(variant.name)})),
  };
}

/** Returns the profit on one unit in minor units, and as a whole percentage of `price`. */
export function calculateProfit(price: number, cost: number): {amount: number; percent: number} {
  const amount = price - cost;
  return {amount, percent: price === 0 ? 0 : Math.round((amount * 100) / price)};
}
