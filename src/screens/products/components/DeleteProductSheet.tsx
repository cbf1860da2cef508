import {useTranslation} from 'react-i18next';

import {ConfirmSheet, showToast} from '../../../components';
import {deleteProduct} from '../../../features/catalog/productThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import type {Product} from '../../../models/types';

interface DeleteProductSheetProps {
  /** The sheet is open while this is defined. */
  product: Product | undefined;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteProductSheet({product, onDeleted, onClose}: DeleteProductSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  if (!product) {
    return null;
  }
  const {id, name} = product;

  async function submitDeletion(reason: string) {
    await dispatch(deleteProduct(id, reason));
    showToast('success', t('products.deletion.done', {name}));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen
      reason="optional"
      title={t('products.deletion.title', {name})}
      message={t('products.deletion.message')}
      confirmLabel={t('common.delete')}
      onConfirm={reason => runAction(() => submitDeletion(reason))}
      onClose={onClose}
    />
  );
}
