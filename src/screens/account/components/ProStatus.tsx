import {useTranslation} from 'react-i18next';

import {ListRow, RowGroup} from '../../../components';
import {selectAccount, selectIsPro} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useTimeMs} from '../../../hooks/useToday';
import {useDateFormat} from '../../../i18n/useDateFormat';

export function ProStatus() {
  const {t} = useTranslation();
  const {formatTimestampDate} = useDateFormat();
  const timeMs = useTimeMs();
  const {proUntil} = useAppSelector(selectAccount);
  const isPro = useAppSelector(state => selectIsPro(state, timeMs));
  const title = proUntil
    ? t(isPro ? 'account.referral.proUntil' : 'account.referral.proEnded', {
        date: formatTimestampDate(proUntil),
      })
    : t('records.pro.benefits');
  return (
    <RowGroup>
      <ListRow
        icon={isPro ? 'check-decagram' : 'star-four-points-outline'}
        tone={isPro ? 'success' : 'primary'}
        title={title}
        subtitle={t('records.pro.benefitsHint')}
      />
    </RowGroup>
  );
}
