import {useTranslation} from 'react-i18next';

import {Button, EmptyState, Screen, StackHeader} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {ClosedOrderNotice} from '../components/ClosedOrderNotice';
import {useCheckout} from '../useCheckout';
import {PaymentForm} from './components/PaymentForm';

export function PaymentScreen() {
  const {t} = useTranslation();
  const {popToTabs} = useAppNavigation();
  const checkout = useCheckout();

  if (checkout.cart.lines.length > 0) {
    // When another phone changes the total, amounts that were entered for the old one are void.
    return <PaymentForm key={checkout.totals.total} checkout={checkout} />;
  }
  return (
    <Screen
      header={<StackHeader title={t('selling.payment.title')} />}
      footer={<Button label={t('common.done')} onPress={popToTabs} />}>
      <ClosedOrderNotice />
      <EmptyState
        icon="cart-check"
        title={t('selling.payment.empty.title')}
        message={t('selling.payment.empty.message')}
      />
    </Screen>
  );
}
