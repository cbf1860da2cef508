import {useTranslation} from 'react-i18next';

import {Button, IconButton, Row, Sheet} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {ClosedOrderNotice} from '../components/ClosedOrderNotice';
import type {Checkout} from '../useCheckout';
import {CartLines} from './CartLines';
import {CartSummary} from './CartSummary';
import {ClearCartButton} from './ClearCartButton';
import {SaveOrderButton} from './SaveOrderButton';
import {useCartTitle} from './useCartTitle';

export function CartSheet({checkout, onClose}: {checkout: Checkout; onClose(): void}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const title = useCartTitle();
  const {cart, isBusy} = checkout;

  function openPayment() {
    onClose();
    navigate('Payment');
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      actions={
        <>
          <ClearCartButton cart={cart} />
          <IconButton icon="chevron-down" label={t('common.close')} onPress={onClose} />
        </>
      }
      footer={
        <>
          <CartSummary checkout={checkout} />
          <Row gap={8} align="stretch">
            <SaveOrderButton checkout={checkout} />
            <Button
              flex={1}
              label={t('selling.cart.pay')}
              isDisabled={isBusy || cart.lines.length === 0}
              onPress={openPayment}
            />
          </Row>
        </>
      }>
      <ClosedOrderNotice />
      <CartLines cart={cart} />
    </Sheet>
  );
}
