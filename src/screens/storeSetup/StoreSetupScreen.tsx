import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {
  AnotherAccountButton,
  AppText,
  AwningIllustration,
  Banner,
  Button,
  Column,
  FormSelectField,
  FormTextField,
  listCurrencyOptions,
  Row,
  Screen,
  useTextRules,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {setUpStore} from '../../features/settings/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {translateError} from '../../i18n/translateError';
import {MAX_STORE_NAME_LENGTH} from '../../models/limits';
import {formatMoney, getCurrencyExponent} from '../../models/money';

function formatExamplePrice(currency: string, locale: string): string {
  const currencyExponent = getCurrencyExponent(currency);
  return formatMoney(currencyExponent === 0 ? 15_000 : 1250, {currency, currencyExponent, locale});
}

export function StoreSetupScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {device} = useServices();
  const {runAction, isBusy} = useAction();
  const rules = useTextRules();
  const {control, handleSubmit, setError, setFocus, formState} = useForm({
    resolver: zodResolver(
      z.object({
        name: rules.name(MAX_STORE_NAME_LENGTH),
        ownerName: rules.optionalName(),
        receiptFooter: rules.note(),
        currency: z.string(),
      }),
    ),
    defaultValues: {
      name: '',
      ownerName: '',
      receiptFooter: t('storeSetup.defaultFooter'),
      currency: device.getCurrency(),
    },
  });
  const currency = useWatch({control, name: 'currency'});
  const failureMessage = formState.errors.root?.message;

  const submitStore = handleSubmit(values =>
    runAction(
      () =>
        dispatch(
          setUpStore({
            ...values,
            ownerName: values.ownerName || t('common.owner'),
            cashierPositionName: t('storeSetup.cashierPosition'),
            managerPositionName: t('storeSetup.managerPosition'),
          }),
        ),
      error => setError('root', {message: translateError(t, error)}),
    ),
  );

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
          <Button label={t('storeSetup.submit')} isBusy={isBusy} onPress={submitStore} />
        </>
      }>
      <Row gap={16} style={styles.intro}>
        <AwningIllustration width={76} />
        <Column flex={1} gap={2}>
          <AppText role="heading" variant="title">
            {t('storeSetup.title')}
          </AppText>
          <AppText variant="secondary">{t('storeSetup.message')}</AppText>
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="name"
        label={t('storeSetup.storeName')}
        placeholder={t('storeSetup.storeNamePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('ownerName')}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t('storeSetup.ownerName')}
        hint={t('storeSetup.ownerNameHint')}
        placeholder={t('common.owner')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField control={control} name="receiptFooter" label={t('storeSetup.receiptFooter')} />
      <FormSelectField
        control={control}
        name="currency"
        label={t('storeSetup.currency')}
        hint={t('storeSetup.currencyHint', {
          example: formatExamplePrice(currency, device.getLocale()),
        })}
        options={listCurrencyOptions(device.getCurrency())}
      />
      <AnotherAccountButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 16},
  intro: {paddingTop: 16, paddingBottom: 8},
});
