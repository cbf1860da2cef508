import type {Permission} from '../../models/permissions';
import {CategoriesScreen} from '../../screens/products/CategoriesScreen';
import {ModifierGroupEditScreen} from '../../screens/products/ModifierGroupEditScreen';
import {ModifierGroupsScreen} from '../../screens/products/ModifierGroupsScreen';
import {ProductEditScreen} from '../../screens/products/ProductEditScreen';
import {ProductsScreen} from '../../screens/products/ProductsScreen';
import {StockAdjustScreen} from '../../screens/products/StockAdjustScreen';
import {StockHistoryScreen} from '../../screens/products/StockHistoryScreen';
import type {AreaRegistration} from '../types';

export type ProductsParams = {
  Products: {isLowStockOnly?: boolean} | undefined;
  /** With `isCopy`, the product only prefills the form of a new one. */
  ProductEdit: {productId?: string; isCopy?: boolean} | undefined;
  StockAdjust: {productId: string; variantId?: string};
  StockHistory: {productId: string};
  Categories: undefined;
  ModifierGroups: undefined;
  /** `newGroupId` is the id to give a new group, for a caller that waits for it. */
  ModifierGroupEdit: {groupId?: string; newGroupId?: string} | undefined;
};

const VIEW_PERMISSIONS: Permission[] = ['canEditProducts', 'canEditStock', 'canViewReports'];

export const productsArea: AreaRegistration = {
  tabs: [{name: 'Products', component: ProductsScreen, permission: VIEW_PERMISSIONS}],
  screens: [
    {name: 'ProductEdit', component: ProductEditScreen, permission: 'canEditProducts'},
    {name: 'StockAdjust', component: StockAdjustScreen, permission: 'canEditStock'},
    {name: 'StockHistory', component: StockHistoryScreen, permission: VIEW_PERMISSIONS},
    {name: 'Categories', component: CategoriesScreen, permission: 'canEditProducts'},
    {name: 'ModifierGroups', component: ModifierGroupsScreen, permission: 'canEditProducts'},
    {name: 'ModifierGroupEdit', component: ModifierGroupEditScreen, permission: 'canEditProducts'},
  ],
};
