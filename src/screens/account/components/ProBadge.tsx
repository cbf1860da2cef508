import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components';
import {selectIsPro} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useTimeMs} from '../../../hooks/useToday';

export function ProBadge() {
  const {t} = useTranslation();
  const timeMs = useTimeMs();
  const isPro = useAppSelector(state => selectIsPro(state, timeMs));
  return isPro ? (
    <Badge tone="success" label={t('account.referral.pro')} />
  ) : (
    <Badge label={t('account.referral.freePro')} />
  );
}
