import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Keypad, OptionTile, Row} from '../../../../components';
import {useLayout} from '../../../../hooks/useLayout';
import {useMoney} from '../../../../hooks/useMoney';
import {suggestCashAmounts} from '../../../../models/banknotes';
import {KeypadDisplay, type Figure} from '../../components/KeypadDisplay';
import type {PaymentDraft} from '../usePaymentDraft';
import {QrButton} from './QrButton';

/** Four shortcuts fit in a row only while each is this short. */
const MAX_SHORTCUT_LENGTH = 7;

/** Takes the cash received, or the amount of one part of a split. */
export function AmountPad({draft}: {draft: PaymentDraft}) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const {moneyFormat, formatMoney, formatAmount} = useMoney();
  const {method, amount, dueAmount, amountEntry, allowsPartial, parts, result} = draft;
  const isCash = method === 'cash';

  function getResultFigure(): Figure {
    if (isCash && amount >= dueAmount) {
      return {
        label: t('selling.payment.change'),
        value: formatMoney(amount - dueAmount),
        color: 'success',
      };
    }
    const value = formatMoney(Math.max(0, dueAmount - amount));
    return allowsPartial || amount >= dueAmount
      ? {label: t('selling.payment.thenLeft'), value, color: 'primaryText'}
      : {label: t('selling.payment.shortBy'), value, color: 'danger'};
  }

  function listShortcuts(): {label: string; value: number}[] {
    const exact = {label: t('selling.payment.exact'), value: dueAmount};
    if (allowsPartial && parts.length === 0) {
      const third = {label: t('selling.payment.third'), value: Math.ceil(dueAmount / 3)};
      return [exact, {label: t('selling.payment.half'), value: Math.ceil(dueAmount / 2)}, third];
    }
    const banknotes = (isCash ? suggestCashAmounts(dueAmount, moneyFormat) : []).map(value => ({
      label: formatAmount(value),
      value,
    }));
    const areLabelsShort = banknotes.every(({label}) => label.length <= MAX_SHORTCUT_LENGTH);
    return [exact, ...(areLabelsShort ? banknotes : banknotes.slice(0, 2))];
  }

  return (
    <>
      <KeypadDisplay
        entry={{
          label: t(isCash ? 'selling.payment.cashReceived' : 'selling.cart.amount'),
          value: formatMoney(amount),
        }}
        result={getResultFigure()}
        error={
          result?.status === 'excessive'
            ? t('errors.field.maximum', {maximum: formatMoney(dueAmount)})
            : undefined
        }
      />
      <Row gap={isShort ? 4 : 8}>
        {listShortcuts().map(({label, value}) => (
          <OptionTile
            key={label}
            isSingleLine
            label={label}
            isSelected={value === amount}
            onPress={() => amountEntry.setValue(value)}
          />
        ))}
        {method === 'ewallet' && <QrButton isCompact amount={amount} />}
      </Row>
      <View style={styles.keypad}>
        <Keypad {...amountEntry.keypadProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  keypad: {marginTop: 'auto'},
});
