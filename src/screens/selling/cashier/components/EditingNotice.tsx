import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {Banner} from '../../../../components';
import {selectCart} from '../../../../features/cart/selectors';
import {releaseUneditedOrder} from '../../../../features/cart/thunks';
import {useAppSelector} from '../../../../hooks/redux';
import {hasUnsavedChanges} from '../../../../models/cart';
import {formatOrderNumber} from '../../../../models/order';
import {useCartEdit} from '../../useCartEdit';

/** Says that taps go to an open order, and not to a new customer. */
export function EditingNotice({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const cart = useAppSelector(state =>
    selectCart(state).savedOrder ? selectCart(state) : undefined,
  );
  if (!cart?.savedOrder) {
    return null;
  }
  const closeAction = {label: t('common.close'), onPress: () => editCart(releaseUneditedOrder())};
  return (
    <Banner
      tone="primary"
      icon="pencil-outline"
      message={t('selling.cashier.editing', {number: formatOrderNumber(cart.savedOrder)})}
      action={hasUnsavedChanges(cart) ? undefined : closeAction}
      style={style}
    />
  );
}
