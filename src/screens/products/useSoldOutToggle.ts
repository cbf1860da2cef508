import {useTranslation} from 'react-i18next';

import {showToast} from '../../components';
import {setProductSoldOut} from '../../features/catalog/productThunks';
import {useAppDispatch} from '../../hooks/redux';
import {useErrorToast} from '../../hooks/useAction';
import type {Product} from '../../models/types';

/** Returns a function that stores the opposite of the product's `isSoldOut`, and confirms it. */
export function useSoldOutToggle(): (product: Product) => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  return ({id, name, isSoldOut}) =>
    dispatch(setProductSoldOut(id, !isSoldOut)).then(
      () =>
        showToast(
          'success',
          t(isSoldOut ? 'products.actions.markedOnSale' : 'products.actions.markedSoldOut', {name}),
        ),
      showErrorToast,
    );
}
