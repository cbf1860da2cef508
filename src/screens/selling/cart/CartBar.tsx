import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AmountText, AppText, Button, Icon, Row, Touchable} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {isCartInUse} from '../../../models/cart';
import {countItems} from '../../../models/order';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {RADII, SHADOWS, type Colors} from '../../../theme';
import {useCheckout, type Checkout} from '../useCheckout';
import {CartSheet} from './CartSheet';
import {PaidBar} from './PaidBar';
import {useExactCash} from './useExactCash';

/** The bottom padding that lets the last row of the grid scroll clear of the bar. */
export const CART_BAR_CLEARANCE = 96;

/** The phone's cart: a bar that floats over the grid, and opens the cart sheet. */
export function CartBar() {
  const styles = useStyles(createStyles);
  const checkout = useCheckout();
  const {paidSale, payExactCash} = useExactCash(checkout);

  if (isCartInUse(checkout.cart)) {
    return <FilledCartBar checkout={checkout} onExactCash={payExactCash} />;
  }
  return paidSale ? <PaidBar sale={paidSale} style={styles.floating} /> : null;
}

function FilledCartBar({checkout, onExactCash}: {checkout: Checkout; onExactCash(): void}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isNarrow} = useLayout();
  const {formatMoney} = useMoney();
  const {navigate} = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {cart, totals, isBusy, saveOrder} = checkout;
  const itemCount = t('common.itemCount', {count: countItems(cart.lines)});
  const total = formatMoney(totals.total);
  const hasNoLines = cart.lines.length === 0;

  return (
    <Row gap={8} align="stretch" style={[styles.floating, styles.bar]}>
      <Touchable
        aria-label={t('selling.cart.open', {itemCount, total})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}>
        <Row gap={2}>
          <AppText variant="secondary" color="onPrimarySecondary" numberOfLines={1}>
            {itemCount}
          </AppText>
          <Icon name="chevron-up" size={16} color="onPrimarySecondary" />
        </Row>
        <AmountText variant="title" color="onPrimary">
          {total}
        </AmountText>
      </Touchable>
      <Button
        variant="overlay"
        size="small"
        label={t(cart.savedOrder ? 'common.save' : 'selling.cart.exactCash')}
        isDisabled={hasNoLines}
        isBusy={isBusy}
        onPress={cart.savedOrder ? saveOrder : onExactCash}
        style={[styles.button, isNarrow && styles.narrowButton]}
      />
      <Button
        label={t('selling.cart.pay')}
        trailingIcon={isNarrow ? undefined : 'arrow-right'}
        isDisabled={hasNoLines}
        onPress={() => !isBusy && navigate('Payment')}
        style={styles.button}
      />
      {isSheetOpen && <CartSheet checkout={checkout} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    floating: {
      position: 'absolute',
      left: 12,
      right: 12,
      bottom: 10,
      borderRadius: 24,
      boxShadow: SHADOWS.floating,
    },
    bar: {padding: 10, backgroundColor: colors.inverse},
    summary: {flex: 1, justifyContent: 'center', paddingLeft: 8},
    button: {minHeight: 52, minWidth: 64, maxWidth: '34%', borderRadius: RADII.field},
    narrowButton: {maxWidth: 80, paddingHorizontal: 10},
  });
