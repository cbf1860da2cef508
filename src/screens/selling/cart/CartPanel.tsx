import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button, Column, EmptyState, Header, Row} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {isCartInUse} from '../../../models/cart';
import {countItems} from '../../../models/order';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {RADII, SCREEN_MARGIN, type Colors} from '../../../theme';
import {useCheckout} from '../useCheckout';
import {CartLines} from './CartLines';
import {CartSummary} from './CartSummary';
import {ClearCartButton} from './ClearCartButton';
import {PaidBar} from './PaidBar';
import {SaveOrderButton} from './SaveOrderButton';
import {useCartTitle} from './useCartTitle';
import {useExactCash} from './useExactCash';

export const CART_PANEL_WIDTH = 384;

/** The tablet's cart, which stays open beside the grid. */
export function CartPanel() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {navigate} = useAppNavigation();
  const title = useCartTitle();
  const checkout = useCheckout();
  const {paidSale, payExactCash} = useExactCash(checkout);
  const {cart, isBusy} = checkout;
  const cannotPay = isBusy || cart.lines.length === 0;

  if (!isCartInUse(cart)) {
    return (
      <View style={[styles.panel, styles.content]}>
        <EmptyState
          icon="cart-outline"
          title={t('selling.cart.empty.title')}
          message={t('selling.cart.empty.message')}
        />
        {paidSale && <PaidBar sale={paidSale} />}
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <Header
        title={title}
        subtitle={t('common.itemCount', {count: countItems(cart.lines)})}
        actions={<ClearCartButton cart={cart} />}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <CartLines cart={cart} />
      </ScrollView>
      <Column gap={8} style={styles.content}>
        <CartSummary checkout={checkout} />
        <Row gap={8} align="stretch">
          <SaveOrderButton checkout={checkout} />
          <Button
            flex={1}
            variant="neutral"
            label={t('selling.cart.exactCash')}
            isDisabled={cannotPay}
            onPress={payExactCash}
          />
        </Row>
        <Button
          label={t('selling.cart.pay')}
          trailingIcon="arrow-right"
          isDisabled={cannotPay}
          onPress={() => navigate('Payment')}
        />
      </Column>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    panel: {
      width: CART_PANEL_WIDTH - SCREEN_MARGIN,
      marginRight: SCREEN_MARGIN,
      marginVertical: 12,
      paddingBottom: SCREEN_MARGIN,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
  });
