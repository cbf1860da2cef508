import {useTranslation} from 'react-i18next';

import {Button} from '../../../components';
import type {Checkout} from '../useCheckout';

export function SaveOrderButton({checkout: {cart, isBusy, saveOrder}}: {checkout: Checkout}) {
  const {t} = useTranslation();
  return (
    <Button
      flex={1.4}
      variant="tinted"
      label={t(cart.savedOrder ? 'selling.cart.saveChanges' : 'selling.cart.saveAsOrder')}
      isDisabled={cart.lines.length === 0}
      isBusy={isBusy}
      onPress={saveOrder}
    />
  );
}
