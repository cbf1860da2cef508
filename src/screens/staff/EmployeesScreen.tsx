import {useTranslation} from 'react-i18next';

import {Banner, Icon, ListRow, RowGroup, Screen, StackHeader} from '../../components';
import {selectIsPro} from '../../features/session/selectors';
import {
  selectActiveEmployees,
  selectActiveStaffCount,
  selectEmployees,
  selectPositions,
} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useTimeMs} from '../../hooks/useToday';
import {MAX_FREE_EMPLOYEE_COUNT} from '../../models/limits';
import {listPositionPermissions} from '../../models/permissions';
import type {Employee, Position} from '../../models/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {AddEmployeeButton} from './components/AddEmployeeButton';
import {EmployeeRow} from './components/EmployeeRow';
import {describePosition} from './describePosition';
import {useCanGrant} from './useCanGrant';

const renderEmployee = (employee: Employee) => (
  <EmployeeRow key={employee.id} employee={employee} />
);

export function EmployeesScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canGrant = useCanGrant();
  const timeMs = useTimeMs();
  const isPro = useAppSelector(state => selectIsPro(state, timeMs));
  const activeEmployees = useAppSelector(selectActiveEmployees);
  const inactiveEmployees = useAppSelector(selectEmployees).filter(({isActive}) => !isActive);
  const staffCount = useAppSelector(selectActiveStaffCount);
  const positions = useAppSelector(selectPositions);
  const subtitle = isPro
    ? t('staff.proLimit')
    : t('staff.freeLimit', {used: staffCount, maximum: MAX_FREE_EMPLOYEE_COUNT});

  function renderPosition(position: Position) {
    const isEditable = canGrant(listPositionPermissions(position));
    return (
      <ListRow
        key={position.id}
        icon="badge-account-horizontal-outline"
        title={position.name}
        subtitle={describePosition(t, position)}
        trailing={!isEditable && <Icon name="lock-outline" size={18} color="textSecondary" />}
        onPress={isEditable ? () => navigate('PositionEdit', {positionId: position.id}) : undefined}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('staff.title')} subtitle={subtitle} />}
      footer={<AddEmployeeButton />}>
      <RowGroup>{activeEmployees.map(renderEmployee)}</RowGroup>
      {staffCount === 0 && <Banner tone="primary" message={t('staff.switch.emptyMessage')} />}
      <RowGroup label={t('staff.position.plural')}>
        {positions.map(renderPosition)}
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('staff.position.add')}
          onPress={() => navigate('PositionEdit')}
        />
      </RowGroup>
      {inactiveEmployees.length > 0 && (
        <RowGroup label={t('staff.inactive')}>{inactiveEmployees.map(renderEmployee)}</RowGroup>
      )}
    </Screen>
  );
}
