import {MAX_UNIT_PRICE, MAX_VARIANTS_PER_PRODUCT} from '../limits';
import {createProductDraft, type ProductDraft} from '../product';
import {isMeasured, THOUSANDTHS_PER_UNIT} from '../quantity';
import type {StockLevels} from '../stock';
import {toNameKey} from '../text';
import type {Product, UnitLabel, UnitType, Variant} from '../types';
import type {ConflictCode, MenuProduct, MenuVariant} from './types';

export interface MergedProduct {
  product: ProductDraft;
  /** The quantities that the menu states, by product or variant id. */
  stockCounts: StockLevels;
}

export type MergeResult = (MergedProduct & {conflict?: undefined}) | {conflict: ConflictCode};

const UNIT_TYPES: Record<UnitLabel, UnitType> = {
  pcs: 'piece',
  kg: 'weight',
  g: 'weight',
  m: 'length',
  cm: 'length',
};

export function hasStockValues({tracksStock}: MenuProduct): boolean {
  return tracksStock !== undefined;
}

export function omitStockValues(menuProduct: MenuProduct): MenuProduct {
  return {
    ...menuProduct,
    tracksStock: undefined,
    stockThousandths: undefined,
    variants: menuProduct.variants?.map(variant => ({...variant, stockThousandths: undefined})),
  };
}

function mergeUnit(previous: ProductDraft, unitLabel = previous.unitLabel) {
  // Length and width share their labels, so a product that is sold by width stays so.
  const keepsWidth = previous.unitType === 'width' && UNIT_TYPES[unitLabel] === 'length';
  return {unitLabel, unitType: keepsWidth ? previous.unitType : UNIT_TYPES[unitLabel]};
}

/** Stock that the menu counts per variant does not also turn on the product's own level. */
function mergeTracksStock(previous: ProductDraft, menuProduct: MenuProduct): boolean {
  const {tracksStock = previous.tracksStock, stockThousandths, variants = []} = menuProduct;
  const isCountedPerVariant =
    stockThousandths === undefined &&
    variants.some(variant => variant.stockThousandths !== undefined);
  return isCountedPerVariant ? previous.tracksStock : tracksStock;
}

function findVariant<Item extends {name: string}>(variants: Item[], name: string) {
  const nameKey = toNameKey(name);
  return variants.find(variant => toNameKey(variant.name) === nameKey);
}

function mergeVariant(
  variant: Variant,
  menuVariant: MenuVariant | undefined,
  basePrice: number,
  stopsTracking: boolean,
): Variant {
  const hasCount = menuVariant?.stockThousandths !== undefined;
  return {
    ...variant,
    priceDelta:
      menuVariant?.price === undefined ? variant.priceDelta : menuVariant.price - basePrice,
    tracksStock: hasCount || (variant.tracksStock && !stopsTracking),
  };
}

function findConflict({product, stockCounts}: MergedProduct): ConflictCode | undefined {
  const variantPrices = product.variants.map(variant => product.price + variant.priceDelta);
  if (product.variants.length > MAX_VARIANTS_PER_PRODUCT) {
    return 'too_many_product_variants';
  }
  if (variantPrices.some(price => price < 0 || price > MAX_UNIT_PRICE)) {
    return 'variant_price_out_of_range';
  }
  const quantities = [...Object.values(stockCounts), product.lowStockThousandths];
  const hasFraction = quantities.some(quantity => quantity % THOUSANDTHS_PER_UNIT !== 0);
  return hasFraction && !isMeasured(product.unitLabel) ? 'stock_not_whole' : undefined;
}

/**
 * Returns `existing`, or a new product, with the values that `menuProduct` states. Everything else
 * stays, including the spelling of its name, its category, and variants that the menu does not list.
 */
export function mergeProduct(
  menuProduct: MenuProduct,
  existing: Product | undefined,
  createId: () => string,
): MergeResult {
  const {name, variants: menuVariants = []} = menuProduct;
  const statedPrice = menuProduct.isPriceFromVariants ? undefined : menuProduct.price;
  const price = statedPrice ?? existing?.price ?? menuProduct.price;
  const addedVariants = menuVariants.filter(
    variant => !findVariant(existing?.variants ?? [], variant.name),
  );
  if (price === undefined || addedVariants.some(variant => variant.price === undefined)) {
    return {conflict: 'price_required'};
  }

  const previous = existing ?? createProductDraft({id: createId(), name, price});
  const stockCounts: StockLevels = {};
  if (menuProduct.stockThousandths !== undefined) {
    stockCounts[previous.id] = menuProduct.stockThousandths;
  }
  const variants = [
    ...previous.variants,
    ...addedVariants.map(added => ({
      id: createId(),
      name: added.name,
      priceDelta: 0,
      tracksStock: false,
    })),
  ].map(variant => {
    const menuVariant = findVariant(menuVariants, variant.name);
    if (menuVariant?.stockThousandths !== undefined) {
      stockCounts[variant.id] = menuVariant.stockThousandths;
    }
    return mergeVariant(variant, menuVariant, price, menuProduct.tracksStock === false);
  });

  const product: ProductDraft = {
    ...previous,
    ...mergeUnit(previous, menuProduct.unitLabel),
    price,
    cost: menuProduct.cost ?? previous.cost,
    tracksStock: mergeTracksStock(previous, menuProduct),
    lowStockThousandths: menuProduct.lowStockThousandths ?? previous.lowStockThousandths,
    variants,
  };
  const conflict = findConflict({product, stockCounts});
  return conflict ? {conflict} : {product, stockCounts};
}
