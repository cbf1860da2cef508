import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, showToast} from '../../../components';
import {ProPromptSheet} from '../../../components/ProPromptSheet';
import {selectIsAtEmployeeLimit, selectOwner} from '../../../features/staff/selectors';
import {saveEmployee} from '../../../features/staff/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useTimeMs} from '../../../hooks/useToday';
import type {Employee} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {NewPinSheet} from './NewPinSheet';

/** Opens the form for a new employee, after the owner's own PIN if that is missing. */
export function AddEmployeeButton() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useAppNavigation();
  const timeMs = useTimeMs();
  const owner = useAppSelector(selectOwner);
  const isAtLimit = useAppSelector(state => selectIsAtEmployeeLimit(state, timeMs));
  const [sheet, setSheet] = useState<'pro' | 'ownerPin'>();
  const closeSheet = () => setSheet(undefined);

  function startAdding() {
    if (isAtLimit) {
      setSheet('pro');
    } else if (!owner?.pinHash) {
      setSheet('ownerPin');
    } else {
      navigate('EmployeeEdit');
    }
  }

  async function saveOwnerPin(employee: Employee, pin: string) {
    await dispatch(saveEmployee({...employee, pin}));
    closeSheet();
    navigate('EmployeeEdit');
    showToast('success', t('staff.pin.ownerSaved'));
  }

  return (
    <>
      <Button icon="account-plus-outline" label={t('staff.employee.add')} onPress={startAdding} />
      <ProPromptSheet isOpen={sheet === 'pro'} limit="employees" onClose={closeSheet} />
      {sheet === 'ownerPin' && owner && (
        <NewPinSheet
          title={t('staff.pin.ownerFirst')}
          hint={t('staff.pin.ownerHint')}
          onChoose={pin => saveOwnerPin(owner, pin)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
