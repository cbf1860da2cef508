import type {TFunction} from 'i18next';

import {POSITION_PERMISSIONS} from '../../models/permissions';
import type {Position} from '../../models/types';

export function describePosition(t: TFunction, position: Position): string {
  const summaries = POSITION_PERMISSIONS.filter(permission => position[permission]).map(
    permission => t(`staff.permissions.${permission}.short`),
  );
  return summaries.join(' · ') || t('staff.position.noPermissions');
}
