import {useTranslation} from 'react-i18next';

import {useEmployeeName} from '../../hooks/useEmployeeName';
import type {DeletionLog} from '../../models/types';

const ENTITY_ICONS = {
  transaction: {icon: 'cancel', tone: 'danger'},
  order: {icon: 'clipboard-remove-outline', tone: 'warning'},
  product: {icon: 'food-off-outline', tone: 'neutral'},
} as const;

export function useLogAppearance(log: DeletionLog) {
  const {t} = useTranslation();
  return {
    iconProps: ENTITY_ICONS[log.entity],
    title: log.entity === 'product' ? log.title : t('common.orderNumber', {number: log.title}),
    action: t(`records.deletions.actions.${log.entity}`),
    employeeName: useEmployeeName(log.deletion.employeeId),
  };
}
