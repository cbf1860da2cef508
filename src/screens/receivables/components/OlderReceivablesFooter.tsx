import {useTranslation} from 'react-i18next';

import {PagingFooter} from '../../../components/PagingFooter';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {useClosedReceivables} from '../useClosedReceivables';

/** Loads older closed debts, or says from which date the phone's own list is complete. */
export function OlderReceivablesFooter({
  closed,
}: {
  closed: ReturnType<typeof useClosedReceivables>;
}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {olderQuery, windowStartDate} = closed;
  const offlineMessage = olderQuery.data
    ? undefined
    : t('receivables.olderOffline', {date: formatDate(windowStartDate)});
  return <PagingFooter query={olderQuery} offlineMessage={offlineMessage} />;
}
