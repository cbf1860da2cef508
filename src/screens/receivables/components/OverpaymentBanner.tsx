import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {shiftDate} from '../../../models/businessDate';
import {getAmountOwedBack} from '../../../models/receivable';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useStoredClosedReceivables} from '../useClosedReceivables';

const NOTICE_DAY_COUNT = 7;

/** Points out recent overpayments, which two offline phones can take without anyone noticing. */
export function OverpaymentBanner({today}: {today: string}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatMoney} = useMoney();
  const {data: receivables = []} = useStoredClosedReceivables();
  const firstDate = shiftDate(today, -NOTICE_DAY_COUNT);

  return receivables
    .filter(
      receivable =>
        receivable.status === 'paid' &&
        getAmountOwedBack(receivable) > 0 &&
        (receivable.closedDate ?? today) > firstDate,
    )
    .map(receivable => (
      <Banner
        key={receivable.id}
        icon="cash-refund"
        message={t('receivables.overpaid', {
          name: receivable.customerName,
          amount: formatMoney(getAmountOwedBack(receivable)),
        })}
        action={{
          label: t('receivables.view'),
          onPress: () => navigate('CustomerDebts', {customerName: receivable.customerName}),
        }}
      />
    ));
}
