import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components';
import {selectOversoldStock} from '../../../features/cart/selectors';
import {addProductToCart} from '../../../features/cart/thunks';
import {useReduxStore} from '../../../hooks/redux';
import {useStockText} from '../../../hooks/useStockText';
import type {LineOptions} from '../../../models/line';
import type {Product} from '../../../models/types';
import {useCartEdit} from '../useCartEdit';

/** Returns a function that adds a product, warns past its stock, and resolves true on success. */
export function useAddProduct() {
  const {t} = useTranslation();
  const reduxStore = useReduxStore();
  const editCart = useCartEdit();
  const formatStock = useStockText();

  return useCallback(
    async (product: Product, options: LineOptions = {}) => {
      const isAdded = await editCart(addProductToCart(product.id, options));
      const stockOwner = options.variant?.tracksStock ? options.variant : product;
      const stock = selectOversoldStock(reduxStore.getState(), stockOwner.id);
      if (isAdded && stock !== undefined) {
        showToast(
          'info',
          t('selling.cashier.pastStock'),
          `${product.name}: ${formatStock(stock, product.unitLabel)}`,
        );
      }
      return isAdded;
    },
    [editCart, formatStock, reduxStore, t],
  );
}
