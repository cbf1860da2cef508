import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {saveProducts} from '../../features/catalog/productThunks';
import {selectModifierGroupsById, selectProductsById} from '../../features/catalog/selectors';
import {savePhoto} from '../../features/photos/thunks';
import {useAppDispatch, useAppSelector, useMoneyFormat} from '../../hooks/redux';
import type {Product} from '../../models/types';
import type {RouteParams} from '../../navigation/types';
import {
  BLANK_PRODUCT_VALUES,
  toFormValues,
  toProductInput,
  type ParsedProductForm,
  type ProductFormValues,
} from './productFormValues';
import {useProductSchema} from './useProductSchema';

export type ProductForm = UseFormReturn<ProductFormValues, unknown, ParsedProductForm>;

/** Holds the form of a new product, of a stored one, or of a copy of a stored one. */
export function useProductForm({productId = '', isCopy = false}: RouteParams['ProductEdit'] = {}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {random} = useServices();
  const moneyFormat = useMoneyFormat();
  const groupsById = useAppSelector(selectModifierGroupsById);
  const sourceProduct = useAppSelector(state => selectProductsById(state)[productId]);
  const storedProduct = isCopy ? undefined : sourceProduct;
  // A deletion is final, so a product that another phone deleted meanwhile needs a new id too.
  const [newProductId, setNewProductId] = useState(() => random.createUuid());
  const id = storedProduct?.id ?? newProductId;
  const createSchema = useProductSchema(id);

  /** A variant's id also names its stock level, so the variants of a copy need their own. */
  function createCopy(product: Product): Product {
    const variants = product.variants.map(variant => ({...variant, id: random.createUuid()}));
    return {
      ...product,
      name: t('products.form.copyName', {name: product.name}),
      isSoldOut: false,
      variants,
    };
  }

  const [defaultValues] = useState(() => {
    if (!sourceProduct) {
      return BLANK_PRODUCT_VALUES;
    }
    const product = isCopy ? createCopy(sourceProduct) : sourceProduct;
    const modifierGroupIds = product.modifierGroupIds.filter(groupId => groupId in groupsById);
    return toFormValues({...product, modifierGroupIds}, moneyFormat);
  });

  const form: ProductForm = useForm({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createSchema(values))(values, context, options),
  });

  async function saveProduct(values: ParsedProductForm): Promise<void> {
    const {pickedPhoto, ...appearance} = values.appearance;
    if (pickedPhoto) {
      appearance.photoId = await dispatch(savePhoto(pickedPhoto));
      // If the product then fails to save, the next try must not store the photo again.
      form.setValue('appearance', appearance, {shouldDirty: true});
    }
    await dispatch(saveProducts([toProductInput(id, {...values, appearance})]));
  }

  /** Clears the form, apart from what neighbours on a menu usually share. */
  function startNextProduct() {
    const {categoryId, unitType, unitLabel, tracksStock} = form.getValues();
    setNewProductId(random.createUuid());
    form.reset(
      {...BLANK_PRODUCT_VALUES, categoryId, unitType, unitLabel, tracksStock},
      {keepFieldsRef: true},
    );
    form.setFocus('name');
  }

  return {form, id, storedProduct, saveProduct, startNextProduct};
}
