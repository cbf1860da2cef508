import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useServices} from '../../context/ServicesContext';
import {selectActiveEmployees, selectPositions} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {listPositionPermissions} from '../../models/permissions';
import type {Employee} from '../../models/types';
import {useUniqueNameRule} from './useUniqueNameRule';

export function useEmployeeForm(employee: Employee | undefined) {
  const {t} = useTranslation();
  const {random} = useServices();
  const positions = useAppSelector(selectPositions);
  const [id] = useState(() => employee?.id ?? random.createUuid());
  const sellingOnlyPosition = positions.find(
    position => position.canSell && listPositionPermissions(position).length === 1,
  );
  const isPositionValid = (positionId: string) =>
    employee?.isOwner || positions.some(position => position.id === positionId);

  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: useUniqueNameRule(useAppSelector(selectActiveEmployees), id),
        positionId: z.string().refine(isPositionValid, t('staff.position.required')),
      }),
    ),
    defaultValues: {
      name: employee?.name ?? '',
      positionId: (employee ? employee.positionId : sellingOnlyPosition?.id) ?? '',
    },
  });
  return {id, form};
}
