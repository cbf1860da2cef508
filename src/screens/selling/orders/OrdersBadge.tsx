import {CountBadge} from '../../../components';
import {selectWaitingOrderCount} from '../../../features/orders/selectors';
import {useAppSelector} from '../../../hooks/redux';

export function OrdersBadge() {
  return <CountBadge count={useAppSelector(selectWaitingOrderCount)} />;
}
