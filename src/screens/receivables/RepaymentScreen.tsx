import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Chip,
  EmptyState,
  FieldError,
  Keypad,
  OptionTile,
  PAYMENT_METHOD_ICONS,
  Row,
  Screen,
  showToast,
  StackHeader,
} from '../../components';
import {KeypadDisplay} from '../../components/KeypadDisplay';
import {selectCustomerDebt} from '../../features/receivables/selectors';
import {recordRepayment, type RepaymentInput} from '../../features/receivables/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {useKeypadEntry} from '../../hooks/useKeypadEntry';
import {useLayout} from '../../hooks/useLayout';
import {useMoney} from '../../hooks/useMoney';
import {MAX_AMOUNT} from '../../models/limits';
import {formatOrderNumber} from '../../models/order';
import {getBalance} from '../../models/receivable';
import type {Receivable} from '../../models/types';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {sumBy} from '../../utils/collections';

const METHODS = ['cash', 'ewallet', 'transfer'] as const;

/** Returns the customer's open debts, or only the chosen one. */
function usePayableReceivables(): Receivable[] {
  const {customerName, receivableId} = useRouteParams<'Repayment'>();
  const receivables =
    useAppSelector(state => selectCustomerDebt(state, customerName))?.receivables ?? [];
  return receivables.filter(({id}) => receivableId === undefined || id === receivableId);
}

export function RepaymentScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useAppNavigation();
  const {runAction} = useAction();
  const {isShort} = useLayout();
  const {moneyFormat, formatMoney} = useMoney();
  const {customerName} = useRouteParams<'Repayment'>();
  const currentReceivables = usePayableReceivables();
  // From the confirmation on, the screen keeps its figures and takes no second payment.
  const [submittedReceivables, setSubmittedReceivables] = useState<Receivable[]>();
  const receivables = submittedReceivables ?? currentReceivables;
  const balance = sumBy(receivables, getBalance);
  const [method, setMethod] = useState<RepaymentInput['method']>('cash');
  const {
    value: amount,
    setValue,
    keypadProps,
  } = useKeypadEntry({
    digitCount: moneyFormat.currencyExponent,
    locale: moneyFormat.locale,
    maxValue: MAX_AMOUNT,
    initialValue: balance,
  });
  const [oldestReceivable] = receivables;

  async function submitRepayment() {
    setSubmittedReceivables(receivables);
    try {
      await dispatch(
        recordRepayment({receivableIds: receivables.map(({id}) => id), amount, method}),
      );
    } catch (error) {
      setSubmittedReceivables(undefined);
      throw error;
    }
    showToast(
      'success',
      t('receivables.payment.recorded', {amount: formatMoney(amount), name: customerName}),
    );
    goBack();
  }

  if (!oldestReceivable) {
    return (
      <Screen
        header={<StackHeader title={t('receivables.payment.title')} subtitle={customerName} />}>
        <EmptyState
          icon="check-circle-outline"
          iconColor="success"
          title={t('receivables.nothingOwed')}
          message={t('receivables.payment.settledElsewhere')}>
          <Button variant="tinted" label={t('common.close')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const scope =
    receivables.length > 1
      ? t('receivables.payment.oldestFirst')
      : t('common.orderNumber', {number: formatOrderNumber(oldestReceivable)});
  return (
    <Screen
      contentStyle={isShort && styles.compactContent}
      header={
        <StackHeader
          title={t('receivables.payment.title')}
          subtitle={`${customerName} · ${scope}`}
        />
      }
      footer={
        <>
          <Keypad {...keypadProps} />
          <Button
            icon="check"
            label={t('receivables.payment.confirm')}
            isBusy={submittedReceivables !== undefined}
            isDisabled={amount === 0 || amount > balance}
            onPress={() => runAction(submitRepayment)}
          />
        </>
      }>
      <KeypadDisplay
        picture={<Avatar name={customerName} size={52} />}
        label={t('receivables.payment.amount')}
        value={formatMoney(amount)}
        color={amount > balance ? 'danger' : 'text'}>
        {amount > balance && (
          <FieldError
            message={t('receivables.payment.aboveBalance', {amount: formatMoney(balance)})}
          />
        )}
        {amount === balance && (
          <Badge tone="success" icon="check" label={t('receivables.payment.settles')} />
        )}
        {amount < balance && (
          <Badge
            tone="warning"
            label={t('receivables.payment.remaining', {amount: formatMoney(balance - amount)})}
          />
        )}
      </KeypadDisplay>
      <Row gap={8} justify="center" isWrapping>
        <Chip
          variant="option"
          label={t('receivables.payment.fullBalance', {amount: formatMoney(balance)})}
          isSelected={amount === balance}
          onPress={() => setValue(balance)}
        />
      </Row>
      <Row gap={8} role="radiogroup">
        {METHODS.map(option => (
          <OptionTile
            key={option}
            icon={isShort ? undefined : PAYMENT_METHOD_ICONS[option].icon}
            label={t(`common.methods.${option}`)}
            isSelected={option === method}
            onPress={() => setMethod(option)}
          />
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactContent: {gap: 8, paddingTop: 0, paddingBottom: 0},
});
