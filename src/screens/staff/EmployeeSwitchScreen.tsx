import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Button, Column, EmptyState, Screen, Sheet, StackHeader} from '../../components';
import {selectActingEmployee, selectActiveEmployees} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {AddEmployeeButton} from './components/AddEmployeeButton';
import {OwnerPinReset} from './components/OwnerPinReset';
import {PinCheck} from './components/PinCheck';

export function EmployeeSwitchScreen() {
  const {t} = useTranslation();
  const {goBack} = useAppNavigation();
  const employees = useAppSelector(selectActiveEmployees);
  const actingId = useAppSelector(state => selectActingEmployee(state)?.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const closeHelp = () => setIsPinForgotten(false);
  const selectedEmployee =
    employees.find(({id}) => id === selectedId) ?? employees.find(({id}) => id !== actingId);

  /** A switch to somebody else replaces every screen by itself. */
  function leaveUnlessReplaced() {
    if (selectedEmployee?.id === actingId) {
      goBack();
    }
  }

  if (!selectedEmployee) {
    return (
      <Screen
        header={<StackHeader title={t('staff.switch.title')} />}
        footer={<AddEmployeeButton />}>
        <EmptyState
          icon="account-group-outline"
          title={t('staff.switch.emptyTitle')}
          message={t('staff.switch.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <>
      <Column flex={1} aria-hidden={isPinForgotten}>
        <PinCheck
          employees={employees}
          selectedEmployee={selectedEmployee}
          onSelect={setSelectedId}
          onSwitched={leaveUnlessReplaced}
          onForgotPin={() => setIsPinForgotten(true)}
        />
      </Column>
      {isPinForgotten && selectedEmployee.isOwner && (
        <OwnerPinReset onReset={leaveUnlessReplaced} onClose={closeHelp} />
      )}
      <Sheet
        isOpen={isPinForgotten && !selectedEmployee.isOwner}
        title={t('staff.switch.askOwnerTitle')}
        onClose={closeHelp}
        footer={<Button variant="neutral" label={t('common.done')} onPress={closeHelp} />}>
        <AppText color="textSecondary">
          {t('staff.switch.askOwner', {name: selectedEmployee.name})}
        </AppText>
      </Sheet>
    </>
  );
}
