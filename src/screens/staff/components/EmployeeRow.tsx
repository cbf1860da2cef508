import {useTranslation} from 'react-i18next';

import {Avatar, Badge, Icon, ListRow} from '../../../components';
import {selectActingEmployee, selectPositionsById} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {listEmployeePermissions} from '../../../models/permissions';
import type {Employee} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanGrant} from '../useCanGrant';
import {usePositionName} from '../usePositionName';

/** Somebody who holds more than the acting employee is shown, but cannot be opened. */
export function EmployeeRow({employee}: {employee: Employee}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const positionsById = useAppSelector(selectPositionsById);
  const isActing = useAppSelector(state => selectActingEmployee(state)?.id === employee.id);
  const isEditable = useCanGrant()(listEmployeePermissions(employee, positionsById));
  return (
    <ListRow
      title={employee.name}
      subtitle={usePositionName(employee)}
      leading={<Avatar name={employee.name} tone={employee.isActive ? 'primary' : 'neutral'} />}
      trailing={
        <>
          {isActing && <Badge tone="success" label={t('staff.employee.you')} />}
          {!isEditable && <Icon name="lock-outline" size={18} color="textSecondary" />}
        </>
      }
      hasChevron={isEditable}
      onPress={isEditable ? () => navigate('EmployeeEdit', {employeeId: employee.id}) : undefined}
    />
  );
}
