import {useTranslation} from 'react-i18next';

import {AppText, Button, Sheet} from '../../../../components';
import {clearCart} from '../../../../features/cart/thunks';
import {useMoney} from '../../../../hooks/useMoney';
import {countItems} from '../../../../models/order';
import {useCartEdit} from '../../useCartEdit';
import {useCheckout} from '../../useCheckout';

interface UnsavedCartSheetProps {
  /** Called once the cart is saved or discarded. */
  onCartEmptied(): void;
  onClose(): void;
}

/** Asks what to do with the cart's unsaved lines before another order replaces them. */
export function UnsavedCartSheet({onCartEmptied, onClose}: UnsavedCartSheetProps) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const editCart = useCartEdit();
  const {cart, totals, isBusy, saveOrder} = useCheckout();
  const itemCount = t('common.itemCount', {count: countItems(cart.lines)});

  async function continueAfter(emptying: Promise<boolean>) {
    if (await emptying) {
      onCartEmptied();
    }
  }

  return (
    <Sheet
      isOpen
      title={t('selling.orders.unsavedCart.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('selling.orders.unsavedCart.save')}
            isDisabled={cart.lines.length === 0}
            isBusy={isBusy}
            onPress={() => continueAfter(saveOrder())}
          />
          <Button
            variant="dangerTinted"
            label={t('selling.orders.unsavedCart.discard')}
            isDisabled={isBusy}
            onPress={() => continueAfter(editCart(clearCart()))}
          />
        </>
      }>
      <AppText color="textSecondary">
        {t('selling.orders.unsavedCart.message', {itemCount, total: formatMoney(totals.total)})}
      </AppText>
    </Sheet>
  );
}
