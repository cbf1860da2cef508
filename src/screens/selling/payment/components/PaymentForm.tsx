import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AmountText,
  AppText,
  Banner,
  Button,
  Column,
  EmptyState,
  Screen,
  StackHeader,
  useUnsavedChangesGuard,
} from '../../../../components';
import {useLayout} from '../../../../hooks/useLayout';
import {useMoney} from '../../../../hooks/useMoney';
import {countItems} from '../../../../models/order';
import {useAppNavigation} from '../../../../navigation/useAppNavigation';
import {ClosedOrderNotice} from '../../components/ClosedOrderNotice';
import type {Checkout} from '../../useCheckout';
import {usePaymentDraft, type PaymentDraft} from '../usePaymentDraft';
import {AmountPad} from './AmountPad';
import {CashlessPanel} from './CashlessPanel';
import {MethodPicker} from './MethodPicker';
import {PayLaterPanel} from './PayLaterPanel';
import {SplitParts} from './SplitParts';

function MethodPanel({draft}: {draft: PaymentDraft}) {
  const {t} = useTranslation();
  if (!draft.method) {
    return <Banner tone="primary" icon="arrow-up" message={t('selling.payment.chooseMethod')} />;
  }
  if (draft.method === 'receivable') {
    return <PayLaterPanel draft={draft} />;
  }
  return draft.method === 'cash' || draft.isSplit ? (
    <AmountPad draft={draft} />
  ) : (
    <CashlessPanel method={draft.method} amount={draft.dueAmount} />
  );
}

export function PaymentForm({checkout: {cart, totals, isBusy, payCart}}: {checkout: Checkout}) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const {formatMoney} = useMoney();
  const {replace} = useAppNavigation();
  const draft = usePaymentDraft(totals.total);
  const {parts, result, isSplit} = draft;
  const hasParts = parts.length > 0;
  const isFree = totals.total === 0;
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(
    hasParts || (draft.method === 'receivable' && draft.customerName !== ''),
  );
  const dueText = formatMoney(draft.dueAmount);
  const dueLabel = hasParts
    ? t('selling.payment.leftOf', {total: formatMoney(totals.total)})
    : `${t('selling.cart.total')} · ${t('common.itemCount', {count: countItems(cart.lines)})}`;

  function submitTender() {
    if (result?.status === 'partial') {
      draft.addPart(result.transaction);
    } else if (result?.status === 'full') {
      void payCart([...parts, result.transaction], sale => {
        allowLeaving();
        replace('Receipt', {saleId: sale.id});
      });
    }
  }

  const splitButton = !hasParts && !isFree && (
    <Button
      variant="tinted"
      size="small"
      label={t(isSplit ? 'selling.payment.noSplit' : 'selling.payment.split')}
      onPress={() => draft.setIsSplit(!isSplit)}
    />
  );
  const submitLabel =
    result?.status === 'partial'
      ? t('selling.payment.takePart', {amount: formatMoney(draft.amount)})
      : t('selling.payment.confirm');

  return (
    <Screen
      // A short screen has room for the keypad only with the total in its header.
      header={
        <StackHeader
          title={isShort ? dueText : t('selling.payment.title')}
          subtitle={isShort ? dueLabel : undefined}
          actions={splitButton}
        />
      }
      footer={
        <Button
          label={submitLabel}
          isDisabled={!result?.transaction}
          isBusy={isBusy}
          onPress={submitTender}
        />
      }
      contentStyle={[styles.content, isShort && styles.shortContent]}>
      <ClosedOrderNotice />
      {!isShort && (
        <Column accessible>
          <AppText variant="label" align="center">
            {dueLabel}
          </AppText>
          <AmountText variant="display" align="center">
            {dueText}
          </AmountText>
        </Column>
      )}
      {isFree ? (
        <EmptyState
          icon="gift-outline"
          title={t('selling.payment.free.title')}
          message={t('selling.payment.free.message')}
        />
      ) : (
        <>
          {(hasParts || (isSplit && !isShort)) && <SplitParts draft={draft} />}
          <MethodPicker value={draft.method} onChange={draft.setMethod} />
          <MethodPanel draft={draft} />
        </>
      )}
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingBottom: 2},
  shortContent: {gap: 6},
});
