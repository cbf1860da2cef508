import type {AreaRegistration} from '../types';

export type ProductsParams = {
  Products: {isLowStockOnly?: boolean} | undefined;
  ProductEdit: {productId?: string} | undefined;
  StockAdjust: {productId: string; variantId?: string};
  StockHistory: {productId: string};
  Categories: undefined;
  ModifierGroups: undefined;
};

export const productsArea: AreaRegistration = {};
