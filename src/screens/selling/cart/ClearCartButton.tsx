import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ConfirmSheet} from '../../../components';
import {clearCart} from '../../../features/cart/thunks';
import {hasUnsavedChanges, type Cart} from '../../../models/cart';
import {useCartEdit} from '../useCartEdit';

/** Empties the cart. For an open order, that only ends the editing. */
export function ClearCartButton({cart}: {cart: Cart}) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const [isAsking, setIsAsking] = useState(false);
  const action = cart.savedOrder ? 'stopEditing' : 'clear';
  const emptyCart = () => editCart(clearCart());

  return (
    <>
      <Button
        variant="dangerText"
        size="small"
        label={t(`selling.cart.${action}.label`)}
        onPress={hasUnsavedChanges(cart) ? () => setIsAsking(true) : emptyCart}
      />
      <ConfirmSheet
        isOpen={isAsking}
        title={t(`selling.cart.${action}.title`)}
        message={t(`selling.cart.${action}.message`)}
        confirmLabel={t(`selling.cart.${action}.confirm`)}
        cancelLabel={t('common.unsaved.keepEditing')}
        onConfirm={emptyCart}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
