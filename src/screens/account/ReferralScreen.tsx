import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  Button,
  FormTextField,
  OfflineBanner,
  Screen,
  showToast,
  StackHeader,
} from '../../components';
import {claimReferral} from '../../features/account/thunks';
import {selectAccount} from '../../features/session/selectors';
import {syncNow} from '../../features/sync/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {translateError} from '../../i18n/translateError';
import {ProStatus} from './components/ProStatus';
import {ReferralCodeCard} from './components/ReferralCodeCard';

const REFERRAL_CODE_LENGTH = 8;

export function ReferralScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isBusy} = useAction();
  const {referralCode, hasClaimedReferral} = useAppSelector(selectAccount);
  const codeRule = z
    .string()
    .overwrite(text => text.replace(/\s/g, ''))
    .length(REFERRAL_CODE_LENGTH, t('account.referral.wrongLength'));
  const {control, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(z.object({code: codeRule})),
    defaultValues: {code: ''},
  });

  useEffect(() => {
    // A pull brings the days that others' claims have added. The banner shows a failure.
    dispatch(syncNow()).catch(() => undefined);
  }, [dispatch]);

  const submitClaim = handleSubmit(({code}) =>
    runAction(
      async () => {
        await dispatch(claimReferral(code));
        reset();
        showToast('success', t('account.referral.claimed'));
      },
      error => setError('code', {message: translateError(t, error)}),
    ),
  );

  return (
    <Screen
      header={<StackHeader title={t('account.referral.title')} />}
      footer={
        <Button
          variant={hasClaimedReferral ? 'neutral' : 'primary'}
          icon="gift-outline"
          label={t('account.referral.claim')}
          isBusy={isBusy}
          onPress={submitClaim}
        />
      }>
      <OfflineBanner />
      <ReferralCodeCard code={referralCode} />
      <ProStatus />
      <FormTextField
        control={control}
        name="code"
        label={t('account.referral.friendCode')}
        hint={t(hasClaimedReferral ? 'account.referral.usedHint' : 'account.referral.claimHint')}
        icon="ticket-confirmation-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => submitClaim()}
      />
    </Screen>
  );
}
