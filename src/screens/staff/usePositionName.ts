import {useTranslation} from 'react-i18next';

import {selectPositionsById} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import type {Employee} from '../../models/types';

export function usePositionName({isOwner, positionId = ''}: Employee): string {
  const {t} = useTranslation();
  const name = useAppSelector(state => selectPositionsById(state)[positionId]?.name);
  return isOwner ? t('common.owner') : (name ?? t('staff.noPosition'));
}
