import type {ProductDraft} from '../product';
import type {StockLevels} from '../stock';
import type {UnitLabel} from '../types';
import type {MergedProduct} from './merge';

/** A value is undefined where there is none: no cost, untracked stock, a variant not yet added. */
export type ProductChange =
  | {
      field: 'price' | 'cost' | 'stock' | 'lowStock';
      variantName?: string;
      before?: number;
      after?: number;
    }
  | {field: 'unit'; variantName?: undefined; before: UnitLabel; after: UnitLabel};

function getStock(owner: {id: string; tracksStock: boolean} | undefined, ...levels: StockLevels[]) {
  if (!owner?.tracksStock) {
    return undefined;
  }
  return levels.find(source => owner.id in source)?.[owner.id] ?? 0;
}

/** Returns what saving `merged` would change in `previous`. */
export function listChanges(
  previous: ProductDraft,
  {product, stockCounts}: MergedProduct,
  levels: StockLevels,
): ProductChange[] {
  const variantComparisons = product.variants.flatMap((variant): ProductChange[] => {
    const previousVariant = previous.variants.find(other => other.id === variant.id);
    return [
      {
        field: 'price',
        variantName: variant.name,
        before: previousVariant && previous.price + previousVariant.priceDelta,
        after: product.price + variant.priceDelta,
      },
      {
        field: 'stock',
        variantName: variant.name,
        before: getStock(previousVariant, levels),
        after: getStock(variant, stockCounts, levels),
      },
    ];
  });
  const comparisons: ProductChange[] = [
    {field: 'price', before: previous.price, after: product.price},
    {field: 'cost', before: previous.cost, after: product.cost},
    {field: 'unit', before: previous.unitLabel, after: product.unitLabel},
    {
      field: 'stock',
      before: getStock(previous, levels),
      after: getStock(product, stockCounts, levels),
    },
    {field: 'lowStock', before: previous.lowStockThousandths, after: product.lowStockThousandths},
    ...variantComparisons,
  ];
  return comparisons.filter(({before, after}) => before !== after);
}
