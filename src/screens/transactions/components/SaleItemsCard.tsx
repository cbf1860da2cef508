import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Divider, SectionLabel, ValueRow} from '../../../components';
import {SoldLineList} from '../../../components/SoldLineList';
import {useMoney} from '../../../hooks/useMoney';
import {countItems} from '../../../models/order';
import type {Sale} from '../../../models/types';

export function SaleItemsCard({sale}: {sale: Sale}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const discount = sale.subtotal - sale.total;
  return (
    <View>
      <SectionLabel label={t('common.itemCount', {count: countItems(sale.lines)})} />
      <Card>
        <SoldLineList lines={sale.lines} />
        <Divider />
        {discount > 0 && (
          <>
            <ValueRow label={t('records.sale.subtotal')} value={formatMoney(sale.subtotal)} />
            <ValueRow
              label={t('records.sale.discount')}
              value={`−${formatMoney(discount)}`}
              color="success"
            />
          </>
        )}
        <ValueRow isTotal label={t('records.sale.total')} value={formatMoney(sale.total)} />
      </Card>
    </View>
  );
}
