import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Chip, ChipRow, Column, Keypad, Row, Sheet} from '../../../components';
import {selectCart} from '../../../features/cart/selectors';
import {setCartDiscount} from '../../../features/cart/thunks';
import {useAppSelector} from '../../../hooks/redux';
import {useKeypadEntry} from '../../../hooks/useKeypadEntry';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {BASIS_POINTS_PER_WHOLE} from '../../../models/money';
import {calculateOrderTotals} from '../../../models/order';
import type {Discount} from '../../../models/types';
import {KeypadDisplay} from '../components/KeypadDisplay';
import {useAmountEntry} from '../useAmountEntry';
import {useCartEdit} from '../useCartEdit';

const DISCOUNT_KINDS = ['amount', 'percent'] as const;
const MAX_TYPED_BASIS_POINTS = 99_999;

export function DiscountSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const {isShort} = useLayout();
  const {moneyFormat, formatMoney} = useMoney();
  const {lines, discount: savedDiscount} = useAppSelector(selectCart);
  const [kind, setKind] = useState(savedDiscount?.kind ?? 'amount');
  const amountEntry = useAmountEntry(savedDiscount?.kind === 'amount' ? savedDiscount.value : 0);
  const percentEntry = useKeypadEntry({
    digitCount: 2,
    locale: moneyFormat.locale,
    maxValue: MAX_TYPED_BASIS_POINTS,
    initialValue: savedDiscount?.kind === 'percent' ? savedDiscount.value : 0,
  });
  const isPercent = kind === 'percent';
  const {value, text, keypadProps} = isPercent ? percentEntry : amountEntry;
  const {subtotal, total} = calculateOrderTotals({lines, discount: {kind, value}});
  const isTooLarge = isPercent && value > BASIS_POINTS_PER_WHOLE;

  async function applyDiscount(discount: Discount | undefined) {
    if (await editCart(setCartDiscount(discount))) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={t('selling.cart.discount')}
      subtitle={`${t('selling.cart.subtotal')} ${formatMoney(subtotal)}`}
      onClose={onClose}
      footer={
        <Row gap={8}>
          {savedDiscount && (
            <Button
              flex={1}
              variant="dangerTinted"
              label={t('common.remove')}
              onPress={() => applyDiscount(undefined)}
            />
          )}
          <Button
            flex={2}
            label={t('common.apply')}
            isDisabled={isTooLarge}
            onPress={() => applyDiscount({kind, value})}
          />
        </Row>
      }>
      <Column gap={isShort ? 8 : 12}>
        <ChipRow isInset>
          {DISCOUNT_KINDS.map(option => (
            <Chip
              key={option}
              label={t(`selling.cart.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
        <KeypadDisplay
          entry={{
            label: t('selling.cart.discount'),
            value: isPercent ? `${text}%` : formatMoney(value),
          }}
          result={{
            label: t('selling.cart.newTotal'),
            value: formatMoney(total),
            color: 'primaryText',
          }}
          error={isTooLarge ? t('errors.field.maximum', {maximum: '100%'}) : undefined}
        />
        <Keypad {...keypadProps} />
      </Column>
    </Sheet>
  );
}
