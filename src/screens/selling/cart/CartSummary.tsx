import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip, ChipRow, Column, Divider, ValueRow, type IconName} from '../../../components';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {formatDecimalInput} from '../../../models/decimal';
import type {Checkout} from '../useCheckout';
import {CustomAmountSheet} from './CustomAmountSheet';
import {DiscountSheet} from './DiscountSheet';
import {OrderTextSheet} from './OrderTextSheet';

type SheetName = 'discount' | 'note' | 'name' | 'customAmount';

/** The chips that edit the whole order, and its totals. */
export function CartSummary({checkout: {cart, totals}}: {checkout: Checkout}) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const {moneyFormat, formatMoney} = useMoney();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = () => setOpenSheet(undefined);
  const discountLabel =
    cart.discount?.kind === 'percent'
      ? `${t('selling.cart.discount')} ${formatDecimalInput(cart.discount.value, 2, moneyFormat.locale)}%`
      : t('selling.cart.discount');

  const renderChip = (sheet: SheetName, icon: IconName, value?: string) => (
    <Chip
      role="button"
      variant="option"
      icon={icon}
      label={value ?? t(`selling.cart.${sheet}`)}
      isSelected={value !== undefined}
      onPress={() => setOpenSheet(sheet)}
    />
  );

  return (
    <Column gap={isShort ? 8 : 12}>
      <ChipRow isInset>
        {renderChip('discount', 'tag-outline', cart.discount && discountLabel)}
        {renderChip('note', 'pencil-outline', cart.note)}
        {renderChip('name', 'account-outline', cart.name)}
        {renderChip('customAmount', 'plus')}
      </ChipRow>
      <Divider />
      <Column gap={2} style={!isShort && styles.totals}>
        {(!isShort || totals.discount > 0) && (
          <ValueRow
            label={t('selling.cart.subtotal')}
            value={formatMoney(totals.subtotal)}
            color="textSecondary"
          />
        )}
        {totals.discount > 0 && (
          <ValueRow label={discountLabel} value={formatMoney(-totals.discount)} color="success" />
        )}
        <ValueRow isTotal label={t('selling.cart.total')} value={formatMoney(totals.total)} />
      </Column>
      {openSheet === 'discount' && <DiscountSheet onClose={closeSheet} />}
      {openSheet === 'customAmount' && <CustomAmountSheet onClose={closeSheet} />}
      {(openSheet === 'name' || openSheet === 'note') && (
        <OrderTextSheet field={openSheet} onClose={closeSheet} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: {paddingBottom: 4},
});
