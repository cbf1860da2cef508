import {useTranslation} from 'react-i18next';

import {AppText, ListRow} from '../../../components';
import {useEmployeeName} from '../../../hooks/useEmployeeName';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {Product, StockMovement} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';
import {MOVEMENT_REASON_ICONS} from '../movementReasons';

export function MovementRow({movement, product}: {movement: StockMovement; product: Product}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  const {formatQuantity} = useMoney();
  const {formatDateTime} = useDateFormat();
  const employeeName = useEmployeeName(movement.employeeId);
  const {reason, deltaThousandths, saleId} = movement;
  const variantName = product.variants.find(variant => variant.id === movement.variantId)?.name;
  const isIncrease = deltaThousandths > 0;

  return (
    <ListRow
      {...MOVEMENT_REASON_ICONS[reason]}
      title={[t(`products.stock.reasons.${reason}`), variantName].filter(Boolean).join(' · ')}
      subtitle={`${formatDateTime(movement.at)} · ${employeeName}`}
      trailing={
        <AppText variant="bodyStrong" color={isIncrease ? 'success' : 'text'}>
          {`${isIncrease ? '+' : '−'}${formatQuantity(Math.abs(deltaThousandths), product.unitLabel)}`}
        </AppText>
      }
      onPress={saleId && canOpen('SaleDetail') ? () => navigate('SaleDetail', {saleId}) : undefined}
    />
  );
}
