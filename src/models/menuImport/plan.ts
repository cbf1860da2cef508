import {sumBy} from '../../utils/collections';
import {MAX_PRODUCT_COUNT, MAX_VARIANT_COUNT} from '../limits';
import {listChanges, type ProductChange} from './changes';
import {findCategoryName, matchProducts} from './matching';
import {hasStockValues, mergeProduct, omitStockValues, type MergedProduct} from './merge';
import type {ConflictCode, ImportCatalog, ImportProblem, MenuPreview, MenuProduct} from './types';

/** One product of the menu. The ids of whatever is new are placeholders. */
export interface PlannedProduct extends MergedProduct {
  menuProduct: MenuProduct;
  /** The id of the store's product, unless the product is new. */
  existingId?: string;
  categoryName?: string;
  changes: ProductChange[];
}

export interface ExceededLimit {
  code: 'productLimit' | 'variantLimit';
  /** The store's count after the import. */
  count: number;
  limit: number;
}

export interface ImportPlan {
  added: PlannedProduct[];
  changed: PlannedProduct[];
  unchanged: PlannedProduct[];
  /** The rows that are left out, in the menu's order. */
  errors: ImportProblem[];
  warnings: ImportProblem[];
  exceededLimit?: ExceededLimit;
  /** True when the menu has stock that the acting employee may not set. */
  isStockOmitted: boolean;
}

function toProblem({row, name}: MenuProduct, code: ConflictCode): ImportProblem {
  return {row, code, severity: 'error', productName: name};
}

function findExceededLimit(
  saved: PlannedProduct[],
  {productsById}: ImportCatalog,
): ExceededLimit | undefined {
  const savedIds = new Set(saved.map(planned => planned.existingId));
  const products = [
    ...Object.values(productsById).filter(product => !savedIds.has(product.id)),
    ...saved.map(planned => planned.product),
  ];
  const limits: ExceededLimit[] = [
    {code: 'productLimit', count: products.length, limit: MAX_PRODUCT_COUNT},
    {
      code: 'variantLimit',
      count: sumBy(products, product => product.variants.length),
      limit: MAX_VARIANT_COUNT,
    },
  ];
  return limits.find(({count, limit}) => count > limit);
}

/** Compares the server's reading of a menu with the store. */
export function planImport(preview: MenuPreview, catalog: ImportCatalog): ImportPlan {
  const menuProducts = catalog.canEditStock
    ? preview.products
    : preview.products.map(omitStockValues);
  const matches = matchProducts(menuProducts, catalog);
  let placeholderCount = 0;
  const createPlaceholderId = () => `new-${++placeholderCount}`;

  const planned: PlannedProduct[] = [];
  const conflicts: ImportProblem[] = [];
  menuProducts.forEach((menuProduct, index) => {
    const [existing, otherMatch] = matches[index] ?? [];
    const merged = otherMatch
      ? ({conflict: 'ambiguous_product'} as const)
      : mergeProduct(menuProduct, existing, createPlaceholderId);
    if (merged.conflict) {
      conflicts.push(toProblem(menuProduct, merged.conflict));
      return;
    }
    planned.push({
      ...merged,
      menuProduct,
      existingId: existing?.id,
      categoryName: existing ? findCategoryName(existing, catalog) : menuProduct.category,
      changes: existing ? listChanges(existing, merged, catalog.stockLevels) : [],
    });
  });

  const conflictRows = new Set(conflicts.map(conflict => conflict.row));
  const readErrors = preview.errors.filter(({severity}) => severity === 'error');
  return {
    added: planned.filter(({existingId}) => !existingId),
    changed: planned.filter(({changes}) => changes.length > 0),
    unchanged: planned.filter(({existingId, changes}) => existingId && changes.length === 0),
    errors: [...readErrors, ...conflicts].sort((a, b) => a.row - b.row),
    warnings: preview.errors.filter(
      ({severity, row}) => severity === 'warning' && !conflictRows.has(row),
    ),
    exceededLimit: findExceededLimit(planned, catalog),
    isStockOmitted: !catalog.canEditStock && preview.products.some(hasStockValues),
  };
}
