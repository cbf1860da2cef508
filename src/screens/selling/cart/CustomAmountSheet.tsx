import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Column, Keypad, TextField, useTextRules} from '../../../components';
import {addCustomAmountToCart} from '../../../features/cart/thunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {MAX_UNIT_PRICE} from '../../../models/limits';
import {EntrySheet} from '../components/EntrySheet';
import {KeypadDisplay} from '../components/KeypadDisplay';
import {useAmountEntry} from '../useAmountEntry';

/** Adds a line for something that is not on the menu. */
export function CustomAmountSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isShort} = useLayout();
  const {formatMoney} = useMoney();
  const {runAction, isBusy} = useAction();
  const {value: amount, keypadProps} = useAmountEntry();
  const [name, setName] = useState('');
  const parsedName = useTextRules().optionalName().safeParse(name);
  const isTooLarge = amount > MAX_UNIT_PRICE;

  async function addAmount() {
    await dispatch(
      addCustomAmountToCart(parsedName.data || t('selling.cart.customAmount'), amount),
    );
    onClose();
  }

  return (
    <EntrySheet
      title={t('selling.cart.customAmount')}
      hasTypedText={name !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('selling.cashier.addFor', {amount: formatMoney(amount)})}
          isDisabled={amount === 0 || isTooLarge || !parsedName.success}
          isBusy={isBusy}
          onPress={() => runAction(addAmount)}
        />
      }>
      <Column gap={isShort ? 6 : 12}>
        <TextField
          isLabelHidden
          icon="pencil-outline"
          label={t('selling.cart.customName')}
          placeholder={t('selling.cart.customName')}
          enterKeyHint="done"
          value={name}
          onChangeText={setName}
          error={parsedName.error?.issues[0]?.message}
        />
        <KeypadDisplay
          entry={{label: t('selling.cart.amount'), value: formatMoney(amount)}}
          error={
            isTooLarge
              ? t('errors.field.maximum', {maximum: formatMoney(MAX_UNIT_PRICE)})
              : undefined
          }
        />
        <Keypad {...keypadProps} />
      </Column>
    </EntrySheet>
  );
}
