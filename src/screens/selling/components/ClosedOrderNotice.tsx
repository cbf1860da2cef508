import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {Banner} from '../../../components';
import {selectCart} from '../../../features/cart/selectors';
import {dismissCartNotice} from '../../../features/cart/thunks';
import {useAppSelector} from '../../../hooks/redux';
import {formatOrderNumber} from '../../../models/order';
import {useCartEdit} from '../useCartEdit';

/** Says that another phone paid or cancelled the order that was in the cart. */
export function ClosedOrderNotice({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const order = useAppSelector(state => selectCart(state).closedElsewhere);
  if (!order) {
    return null;
  }
  const messageKey = order.status === 'paid' ? 'paidElsewhere' : 'cancelledElsewhere';
  return (
    <Banner
      message={t(`selling.cart.${messageKey}`, {number: formatOrderNumber(order)})}
      action={{label: t('selling.cart.dismiss'), onPress: () => editCart(dismissCartNotice())}}
      style={style}
    />
  );
}
