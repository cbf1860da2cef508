import {toNameKey} from '../text';
import type {Product} from '../types';
import type {ImportCatalog, MenuProduct} from './types';

/** Returns the name of the product's category, unless it has none or the category was deleted. */
export function findCategoryName(product: Product, catalog: ImportCatalog): string | undefined {
  return catalog.categoriesById[product.categoryId ?? '']?.name;
}

function getIdentityKey(categoryName: string | undefined, name: string): string {
  return `${toNameKey(categoryName ?? '')}\n${toNameKey(name)}`;
}

function groupProducts(products: Product[], getKey: (product: Product) => string) {
  const groups = new Map<string, Product[]>();
  for (const product of products) {
    const key = getKey(product);
    groups.set(key, [...(groups.get(key) ?? []), product]);
  }
  return groups;
}

/**
 * Returns, for each menu product, the store's products with its name in its category. A row without
 * a category falls back to its name alone, among the products that no other row identifies.
 */
export function matchProducts(menuProducts: MenuProduct[], catalog: ImportCatalog): Product[][] {
  const products = Object.values(catalog.productsById);
  const productsByIdentity = groupProducts(products, product =>
    getIdentityKey(findCategoryName(product, catalog), product.name),
  );
  const exactMatches = menuProducts.map(
    ({category, name}) => productsByIdentity.get(getIdentityKey(category, name)) ?? [],
  );

  const matchedProducts = new Set(exactMatches.flat());
  const unmatchedByName = groupProducts(
    products.filter(product => !matchedProducts.has(product)),
    product => toNameKey(product.name),
  );
  return menuProducts.map(({category, name}, index) => {
    const matches = exactMatches[index] ?? [];
    const needsFallback = matches.length === 0 && category === undefined;
    return needsFallback ? (unmatchedByName.get(toNameKey(name)) ?? []) : matches;
  });
}
