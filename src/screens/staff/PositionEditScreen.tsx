import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  AppText,
  Button,
  ConfirmSheet,
  FormSwitchRow,
  FormTextField,
  IconButton,
  RowGroup,
  Screen,
  showToast,
  StackHeader,
  useUnsavedChangesGuard,
  type IconName,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {
  selectIsPositionInUse,
  selectPositions,
  selectPositionsById,
} from '../../features/staff/selectors';
import {deletePosition, savePosition} from '../../features/staff/thunks';
import type {AppThunk} from '../../features/types';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {
  CASHIER_PERMISSIONS,
  POSITION_PERMISSIONS,
  type PositionPermission,
} from '../../models/permissions';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {useCanGrant} from './useCanGrant';
import {useUniqueNameRule} from './useUniqueNameRule';

const PERMISSION_ICONS: Record<PositionPermission, IconName> = {
  canSell: 'cash-register',
  canEditProducts: 'food-outline',
  canEditStock: 'package-variant-closed',
  canViewReports: 'chart-box-outline',
  canDelete: 'receipt-text-remove-outline',
  canManageEmployees: 'account-group-outline',
};

const PERMISSIONS_SCHEMA = z.object({
  canSell: z.boolean(),
  canEditProducts: z.boolean(),
  canEditStock: z.boolean(),
  canViewReports: z.boolean(),
  canDelete: z.boolean(),
  canManageEmployees: z.boolean(),
});

export function PositionEditScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {random} = useServices();
  const {goBack} = useAppNavigation();
  const {runAction, isBusy} = useAction();
  const canGrant = useCanGrant();
  const {positionId = ''} = useRouteParams<'PositionEdit'>() ?? {};
  const position = useAppSelector(state => selectPositionsById(state)[positionId]);
  const isInUse = useAppSelector(state => selectIsPositionInUse(state, positionId));
  const [id] = useState(() => positionId || random.createUuid());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const nameRule = useUniqueNameRule(useAppSelector(selectPositions), id);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(PERMISSIONS_SCHEMA.extend({name: nameRule})),
    defaultValues: position ?? {...CASHIER_PERMISSIONS, canSell: canGrant(['canSell']), name: ''},
  });
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(formState.isDirty);

  function dispatchAndLeave(thunk: AppThunk) {
    return runAction(async () => {
      await dispatch(thunk);
      allowLeaving();
      goBack();
    });
  }

  function requestDeletion() {
    if (isInUse) {
      showToast('error', t('errors.action.positionInUse'), t('staff.position.inUseHint'));
    } else {
      setIsConfirmingDeletion(true);
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(positionId ? 'staff.position.edit' : 'staff.position.new')}
          actions={
            position && (
              <IconButton
                variant="dangerTinted"
                icon="trash-can-outline"
                label={t('staff.position.delete')}
                onPress={requestDeletion}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('staff.position.save')}
          isBusy={isBusy}
          onPress={handleSubmit(values => dispatchAndLeave(savePosition({...values, id})))}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('staff.name')}
        placeholder={t('staff.position.namePlaceholder')}
        autoCapitalize="words"
      />
      <RowGroup label={t('staff.position.permissions')}>
        {POSITION_PERMISSIONS.map(permission => (
          <FormSwitchRow
            key={permission}
            control={control}
            name={permission}
            icon={PERMISSION_ICONS[permission]}
            title={t(`staff.permissions.${permission}.title`)}
            subtitle={t(`staff.permissions.${permission}.hint`)}
            isDisabled={!canGrant([permission])}
          />
        ))}
      </RowGroup>
      <AppText variant="secondary">
        {t(canGrant(['isOwner']) ? 'staff.position.ownerOnly' : 'staff.position.grantLimit')}
      </AppText>
      <ConfirmSheet
        isOpen={isConfirmingDeletion && position !== undefined}
        title={t('staff.position.deleteTitle', {name: position?.name})}
        message={t('staff.position.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatchAndLeave(deletePosition(id))}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      {guardSheet}
    </Screen>
  );
}
