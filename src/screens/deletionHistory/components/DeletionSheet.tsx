import {useTranslation} from 'react-i18next';

import {Card, Divider, IconSquare, Sheet, ValueRow} from '../../../components';
import {SoldLineList} from '../../../components/SoldLineList';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {DeletionLog} from '../../../models/types';
import {useLogAppearance} from '../useLogAppearance';

export function DeletionSheet({log, onClose}: {log: DeletionLog; onClose(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDateTime} = useDateFormat();
  const {iconProps, title, action, employeeName} = useLogAppearance(log);
  const {at, utcOffsetMinutes, reason} = log.deletion;
  const isProduct = log.entity === 'product';
  return (
    <Sheet
      isOpen
      title={title}
      subtitle={action}
      leading={<IconSquare {...iconProps} />}
      onClose={onClose}>
      <Card>
        <ValueRow label={t('records.deletions.by')} value={employeeName} />
        <ValueRow
          label={t('records.deletions.time')}
          value={formatDateTime(at, utcOffsetMinutes)}
        />
        <ValueRow label={t('common.reason')} value={reason || t('records.deletions.noReason')} />
      </Card>
      <Card>
        {isProduct ? (
          <ValueRow label={t('records.deletions.product')} value={log.title} />
        ) : (
          <SoldLineList lines={log.lines} />
        )}
        <Divider />
        <ValueRow
          isTotal
          label={t(isProduct ? 'records.deletions.price' : 'records.sale.total')}
          value={formatMoney(log.amount)}
        />
      </Card>
    </Sheet>
  );
}
