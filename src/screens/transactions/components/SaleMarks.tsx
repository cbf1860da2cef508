import {useTranslation} from 'react-i18next';

import {Badge, IconSquare, PAYMENT_METHOD_ICONS} from '../../../components';
import type {SaleEntry} from '../../../models/sale';

export function SaleIcon({entry, size}: {entry: SaleEntry; size?: number}) {
  const [transaction, secondTransaction] = entry.transactions;
  if (entry.isVoided) {
    return <IconSquare icon="cancel" tone="danger" size={size} />;
  }
  if (!transaction || secondTransaction) {
    return <IconSquare icon="call-split" size={size} />;
  }
  return <IconSquare {...PAYMENT_METHOD_ICONS[transaction.method]} size={size} />;
}

export function SaleBadges({entry}: {entry: SaleEntry}) {
  const {t} = useTranslation();
  return (
    <>
      {entry.isVoided && <Badge tone="danger" label={t('records.transactions.voided')} />}
      {entry.isPaidTwice && (
        <Badge
          tone={entry.isVoided ? 'neutral' : 'danger'}
          label={t('records.transactions.kinds.paidTwice')}
        />
      )}
      {entry.isUnsynced && <Badge tone="warning" label={t('records.transactions.notSynced')} />}
    </>
  );
}
