import type {StockLevels} from '../stock';
import type {Category, Product, Schemas} from '../types';

export type MenuEncoding = Schemas['MenuEncoding'];
export type MenuError = Schemas['MenuError'];
export type MenuField = Schemas['MenuField'];
export type MenuLayout = Schemas['MenuLayout'];
export type MenuPreview = Schemas['MenuPreview'];
export type MenuProduct = Schemas['MenuProduct'];
export type MenuSource = Schemas['MenuSource'];
export type MenuTable = Schemas['MenuTable'];
export type MenuVariant = Schemas['MenuVariant'];

/** What a menu is compared with. */
export interface ImportCatalog {
  productsById: Record<string, Product>;
  categoriesById: Record<string, Category>;
  stockLevels: StockLevels;
  canEditStock: boolean;
}

/** Why a row that the server read cannot be applied to this store. */
export type ConflictCode =
  | 'price_required'
  | 'ambiguous_product'
  | 'stock_not_whole'
  | 'variant_price_out_of_range'
  | 'too_many_product_variants';

export interface ImportProblem extends Omit<MenuError, 'code' | 'message'> {
  code: MenuError['code'] | ConflictCode;
}
