import {useState} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  Column,
  FormTextField,
  IconSquare,
  Screen,
  showToast,
  StackHeader,
  useUnsavedChangesGuard,
} from '../../components';
import {ProPromptSheet} from '../../components/ProPromptSheet';
import {selectEmployeesById} from '../../features/staff/selectors';
import {saveEmployee, type EmployeeDraft} from '../../features/staff/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {ActionError} from '../../models/actionError';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {EmployeeActions} from './components/EmployeeActions';
import {NewPinSheet} from './components/NewPinSheet';
import {PositionChoices} from './components/PositionChoices';
import {useEmployeeForm} from './useEmployeeForm';

export function EmployeeEditScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useAppNavigation();
  const {runAction, isBusy} = useAction();
  const {employeeId = ''} = useRouteParams<'EmployeeEdit'>() ?? {};
  const employee = useAppSelector(state => selectEmployeesById(state)[employeeId]);
  const {id, form} = useEmployeeForm(employee);
  const {control} = form;
  const name = useWatch({control, name: 'name'});
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(form.formState.isDirty);
  const [draftAwaitingPin, setDraftAwaitingPin] = useState<EmployeeDraft>();
  const [isProOffered, setIsProOffered] = useState(false);
  const saveLabel = t(employee?.isActive ? 'common.save' : 'staff.employee.reactivate');

  function leaveScreen(message: string) {
    allowLeaving();
    goBack();
    showToast('success', message);
  }

  function saveDraft(draft: EmployeeDraft) {
    return runAction(
      async () => {
        await dispatch(saveEmployee(draft)).finally(() => setDraftAwaitingPin(undefined));
        leaveScreen(t('staff.employee.saved', {name: draft.name}));
      },
      (error, showErrorToast) =>
        error instanceof ActionError && error.code === 'employeeLimit'
          ? setIsProOffered(true)
          : showErrorToast(error),
    );
  }

  const submitForm = form.handleSubmit(values => {
    const draft = {...values, id, isActive: true};
    return employee ? saveDraft(draft) : setDraftAwaitingPin(draft);
  });

  return (
    <Screen
      header={<StackHeader title={t(employee ? 'staff.employee.edit' : 'staff.employee.new')} />}
      footer={
        <Button
          label={employee ? saveLabel : t('staff.employee.choosePin')}
          isBusy={isBusy}
          onPress={submitForm}
        />
      }>
      {employee?.isActive === false && (
        <Banner icon="account-off-outline" message={t('staff.employee.inactiveNotice')} />
      )}
      <Column align="center">
        {name.trim() ? (
          <Avatar name={name} size={72} />
        ) : (
          <IconSquare icon="account-plus-outline" size={72} />
        )}
      </Column>
      <FormTextField
        control={control}
        name="name"
        label={t('staff.name')}
        hint={t('staff.employee.nameHint')}
        autoCapitalize="words"
      />
      {employee?.isOwner ? (
        <Banner tone="primary" icon="crown-outline" message={t('staff.employee.ownerNotice')} />
      ) : (
        <Controller
          control={control}
          name="positionId"
          render={({field: {value, onChange}, fieldState}) => (
            <PositionChoices value={value} error={fieldState.error?.message} onChange={onChange} />
          )}
        />
      )}
      {employee?.isActive && (
        <EmployeeActions
          employee={employee}
          onDeactivated={() => leaveScreen(t('staff.employee.deactivated', {name: employee.name}))}
        />
      )}
      {draftAwaitingPin && (
        <NewPinSheet
          title={t('staff.pin.titleFor', {name: draftAwaitingPin.name})}
          hint={t('staff.pin.purpose')}
          onChoose={pin => saveDraft({...draftAwaitingPin, pin})}
          onClose={() => setDraftAwaitingPin(undefined)}
        />
      )}
      <ProPromptSheet
        isOpen={isProOffered}
        limit="employees"
        onClose={() => setIsProOffered(false)}
      />
      {guardSheet}
    </Screen>
  );
}
