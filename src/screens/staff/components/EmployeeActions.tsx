import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet, ListRow, RowGroup, showToast} from '../../../components';
import {selectActingEmployee} from '../../../features/staff/selectors';
import {saveEmployee} from '../../../features/staff/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import type {Employee} from '../../../models/types';
import {NewPinSheet} from './NewPinSheet';

/** Changes to a saved employee that take effect at once, apart from the form. */
export function EmployeeActions({
  employee,
  onDeactivated,
}: {
  employee: Employee;
  onDeactivated(): void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const isActing = useAppSelector(state => selectActingEmployee(state)?.id === employee.id);
  const [sheet, setSheet] = useState<'pin' | 'deactivation'>();
  const closeSheet = () => setSheet(undefined);
  const {name} = employee;

  async function savePin(pin: string) {
    await dispatch(saveEmployee({...employee, pin}));
    closeSheet();
    showToast('success', t('staff.pin.saved'));
  }

  async function deactivateEmployee() {
    await dispatch(saveEmployee({...employee, isActive: false}));
    closeSheet();
    onDeactivated();
  }

  return (
    <>
      <RowGroup label={t('staff.employee.access')}>
        <ListRow
          icon="dialpad"
          title={t(employee.pinHash ? 'staff.pin.change' : 'staff.pin.set')}
          subtitle={t('staff.pin.purpose')}
          onPress={() => setSheet('pin')}
        />
        {employee.isActive && !employee.isOwner && !isActing && (
          <ListRow
            icon="account-off-outline"
            tone="danger"
            title={t('staff.employee.deactivate')}
            subtitle={t('staff.employee.deactivateHint')}
            onPress={() => setSheet('deactivation')}
          />
        )}
      </RowGroup>
      {sheet === 'pin' && (
        <NewPinSheet
          title={t('staff.pin.titleFor', {name})}
          hint={t('staff.pin.purpose')}
          onChoose={savePin}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isOpen={sheet === 'deactivation'}
        title={t('staff.employee.deactivateTitle', {name})}
        message={t('staff.employee.deactivateMessage')}
        confirmLabel={t('staff.employee.deactivateConfirm')}
        onConfirm={() => runAction(deactivateEmployee)}
        onClose={closeSheet}
      />
    </>
  );
}
