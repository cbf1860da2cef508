import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  Button,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  listCurrencyOptions,
  RowGroup,
  Screen,
  showToast,
  StackHeader,
  useTextRules,
  useUnsavedChangesGuard,
} from '../../components';
import {savePhoto} from '../../features/photos/thunks';
import {selectIsCurrencyLocked, selectStore} from '../../features/settings/selectors';
import {updateStore} from '../../features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {MAX_STORE_NAME_LENGTH} from '../../models/limits';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {createRange} from '../../utils/collections';
import {QrPictureRow, type QrPicture} from './components/QrPictureRow';

const HOUR_OPTIONS = createRange(0, 24).map(hour => ({
  value: String(hour),
  label: `${String(hour).padStart(2, '0')}:00`,
}));

export function StoreSettingsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useAppNavigation();
  const {runAction, isBusy} = useAction();
  const rules = useTextRules();
  const store = useAppSelector(selectStore);
  const isCurrencyLocked = useAppSelector(selectIsCurrencyLocked);
  const [editedPicture, setEditedPicture] = useState<QrPicture>();
  const picture = editedPicture ?? {photoId: store.qrPhotoId};
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      z.object({
        name: rules.name(MAX_STORE_NAME_LENGTH),
        receiptFooter: rules.note(),
        currency: z.string(),
        dayStartHour: z.string().transform(Number),
        tracksPreparation: z.boolean(),
      }),
    ),
    defaultValues: {
      name: store.name,
      receiptFooter: store.receiptFooter,
      currency: store.currency,
      dayStartHour: String(store.dayStartHour),
      tracksPreparation: store.tracksPreparation,
    },
  });
  const {guardSheet, allowLeaving} = useUnsavedChangesGuard(
    formState.isDirty || editedPicture !== undefined,
  );

  const submitStore = handleSubmit(values =>
    runAction(async () => {
      const {pickedPhoto, photoId} = picture;
      const qrPhotoId = pickedPhoto ? await dispatch(savePhoto(pickedPhoto)) : photoId;
      await dispatch(updateStore({...values, qrPhotoId}));
      allowLeaving();
      goBack();
      showToast('success', t('settings.store.saved'));
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t('settings.store.title')} />}
      footer={<Button label={t('common.save')} isBusy={isBusy} onPress={submitStore} />}>
      <FormTextField
        control={control}
        name="name"
        label={t('storeSetup.storeName')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="receiptFooter" label={t('storeSetup.receiptFooter')} />
      <FormSelectField
        control={control}
        name="currency"
        label={t('storeSetup.currency')}
        hint={t(isCurrencyLocked ? 'settings.store.currencyLocked' : 'settings.store.currencyHint')}
        options={listCurrencyOptions(store.currency)}
        isDisabled={isCurrencyLocked}
      />
      <FormSelectField
        control={control}
        name="dayStartHour"
        label={t('settings.store.dayStart')}
        hint={t('settings.store.dayStartHint')}
        options={HOUR_OPTIONS}
      />
      <RowGroup>
        <QrPictureRow picture={picture} onChange={setEditedPicture} />
        <FormSwitchRow
          control={control}
          name="tracksPreparation"
          icon="pot-steam-outline"
          title={t('settings.store.preparation')}
          subtitle={t('settings.store.preparationHint')}
        />
      </RowGroup>
      {guardSheet}
    </Screen>
  );
}
