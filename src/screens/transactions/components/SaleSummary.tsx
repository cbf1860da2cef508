import {useTranslation} from 'react-i18next';

import {
  AmountText,
  AppText,
  Banner,
  Card,
  Column,
  Divider,
  Row,
  ValueRow,
} from '../../../components';
import type {SaleDetails} from '../../../features/sales/storedSaleDetails';
import {useEmployeeName} from '../../../hooks/useEmployeeName';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import {calculateRefund} from '../../../models/receivable';
import {toSaleEntry} from '../../../models/sale';
import type {Deletion} from '../../../models/types';
import {SaleBadges, SaleIcon} from './SaleMarks';

export function SaleSummary({details: {sale, receivable}}: {details: SaleDetails}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDateTime} = useDateFormat();
  const sellerName = useEmployeeName(sale.employeeId);
  const entry = toSaleEntry(sale);

  return (
    <>
      {sale.isPaidTwice && !sale.void && <Banner message={t('records.paidTwice.explanation')} />}
      <Card>
        <Row>
          <SaleIcon entry={entry} size={56} />
          <Column flex={1}>
            <AmountText color={sale.void ? 'textSecondary' : 'text'}>
              {formatMoney(sale.total)}
            </AmountText>
            <AppText variant="secondary">
              {formatDateTime(sale.paidAt, sale.utcOffsetMinutes)}
            </AppText>
          </Column>
        </Row>
        {(entry.isVoided || entry.isPaidTwice || entry.isUnsynced) && (
          <Row isWrapping gap={8}>
            <SaleBadges entry={entry} />
          </Row>
        )}
        <Divider />
        <ValueRow label={t('records.sale.soldBy')} value={sellerName} />
        {sale.name ? <ValueRow label={t('records.sale.orderName')} value={sale.name} /> : null}
        {sale.note ? <ValueRow label={t('records.sale.note')} value={sale.note} /> : null}
        {sale.void && (
          <VoidFacts deletion={sale.void} refund={calculateRefund(sale, receivable).total} />
        )}
      </Card>
    </>
  );
}

function VoidFacts({deletion, refund}: {deletion: Deletion; refund: number}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDateTime} = useDateFormat();
  const employeeName = useEmployeeName(deletion.employeeId);
  return (
    <>
      <Divider />
      <ValueRow label={t('records.void.voidedBy')} value={employeeName} />
      <ValueRow
        label={t('records.void.voidedAt')}
        value={formatDateTime(deletion.at, deletion.utcOffsetMinutes)}
      />
      <ValueRow label={t('common.reason')} value={deletion.reason} />
      <ValueRow label={t('records.void.refund')} value={formatMoney(refund)} />
    </>
  );
}
