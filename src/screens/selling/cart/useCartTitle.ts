import {useTranslation} from 'react-i18next';

import {selectCartOrderNumber} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useToday} from '../../../hooks/useToday';

/** Returns "Order 49". */
export function useCartTitle(): string {
  const {t} = useTranslation();
  const today = useToday();
  const number = useAppSelector(state => selectCartOrderNumber(state, today));
  return t('common.orderNumber', {number});
}
