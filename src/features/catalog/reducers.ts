import type {Category, ModifierGroup, Product} from '../../models/types';
import {createRecordReducer, isNotDeleted} from '../records/createRecordReducer';

export const productsReducer = createRecordReducer<Product>(
  changes => changes.products,
  isNotDeleted,
);

export const categoriesReducer = createRecordReducer<Category>(
  changes => changes.categories,
  isNotDeleted,
);

export const modifierGroupsReducer = createRecordReducer<ModifierGroup>(
  changes => changes.modifierGroups,
  isNotDeleted,
);
