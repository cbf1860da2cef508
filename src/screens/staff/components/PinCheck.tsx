import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner, Button, Column, Keypad, Screen, StackHeader} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {
  selectActingEmployee,
  selectPinLockRemainingMs,
  selectRemainingPinAttemptCount,
} from '../../../features/staff/selectors';
import {switchEmployee} from '../../../features/staff/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useCountdown} from '../../../hooks/useCountdown';
import {useLayout} from '../../../hooks/useLayout';
import {MAX_PIN_ATTEMPT_COUNT, PIN_LOCK_MS} from '../../../models/pin';
import type {Employee} from '../../../models/types';
import {usePinEntry} from '../usePinEntry';
import {EmployeePicker} from './EmployeePicker';
import {PinPrompt} from './PinPrompt';

interface PinCheckProps {
  employees: Employee[];
  selectedEmployee: Employee;
  onSelect(employeeId: string): void;
  onSwitched(): void;
  onForgotPin(): void;
}

function useLockSeconds(): number {
  const {clock} = useServices();
  const lockEndMs = useAppSelector(state =>
    selectPinLockRemainingMs(state, clock.getTimeMs()) > 0
      ? (state.employeeSwitch.lockedAtMs ?? 0) + PIN_LOCK_MS
      : 0,
  );
  return useCountdown(lockEndMs);
}

export function PinCheck({
  employees,
  selectedEmployee,
  onSelect,
  onSwitched,
  onForgotPin,
}: PinCheckProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isShort} = useLayout();
  const isSwitchedOut = useAppSelector(state => !selectActingEmployee(state));
  const remainingCount = useAppSelector(selectRemainingPinAttemptCount);
  const lockSeconds = useLockSeconds();
  const isLocked = lockSeconds > 0;
  const [wasWrong, setWasWrong] = useState(false);

  const {digitCount, clearPin, keypadProps} = usePinEntry(async pin => {
    const result = await dispatch(switchEmployee(selectedEmployee.id, pin));
    setWasWrong(result === 'wrongPin');
    if (result === 'switched') {
      onSwitched();
    }
  });

  function selectEmployee(employeeId: string) {
    clearPin();
    setWasWrong(false);
    onSelect(employeeId);
  }

  function getErrorMessage(): string | undefined {
    if (isLocked) {
      return t('staff.switch.locked', {seconds: lockSeconds});
    }
    return wasWrong && remainingCount < MAX_PIN_ATTEMPT_COUNT
      ? t('staff.switch.wrongPin', {count: remainingCount})
      : undefined;
  }

  const errorMessage = getErrorMessage();

  return (
    <Screen
      header={
        <StackHeader
          title={t('staff.switch.title')}
          actions={
            <Button
              variant="text"
              size="small"
              label={t('staff.switch.forgotPin')}
              onPress={onForgotPin}
            />
          }
        />
      }
      footer={<Keypad {...keypadProps} isDisabled={isLocked} />}>
      {/* On a small phone the error needs the banner's room. */}
      {isSwitchedOut && !(isShort && errorMessage) && (
        <Banner icon="account-off-outline" message={t('staff.switch.switchedOut')} />
      )}
      <EmployeePicker
        employees={employees}
        selectedId={selectedEmployee.id}
        onSelect={selectEmployee}
      />
      <Column justify="center" style={styles.prompt}>
        <PinPrompt
          title={t('staff.switch.enterPin', {name: selectedEmployee.name})}
          digitCount={digitCount}
          error={errorMessage}
          isDisabled={isLocked}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: {flexGrow: 1},
});
