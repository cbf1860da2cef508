import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button, Column, FormTextField, Screen, StackHeader} from '../../components';
import {useRuntime} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useLanguage} from '../../i18n/useLanguage';
import {StepIntro} from './components/StepIntro';
import type {SignInScreenProps} from './routes';
import {useSignInMessages} from './useSignInMessages';

const MAX_EMAIL_LENGTH = 254;

export function EmailScreen({navigation}: SignInScreenProps<'Email'>) {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const {runAction, isBusy} = useAction();
  const {describeFailure} = useSignInMessages();
  const invalidMessage = t('errors.api.invalid_email');
  const emailRule = z
    .string()
    .trim()
    .pipe(z.email(invalidMessage).max(MAX_EMAIL_LENGTH, invalidMessage));
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(z.object({email: emailRule})),
    defaultValues: {email: ''},
  });

  const submitEmail = handleSubmit(({email}) =>
    runAction(
      async () => {
        await runtime.requestCode(email, language);
        navigation.navigate('Code', {email});
      },
      error => setError('email', {message: describeFailure(error)}),
    ),
  );

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label={t('signIn.email.submit')} isBusy={isBusy} onPress={submitEmail} />}>
      <Column gap={24}>
        <StepIntro
          icon="email-outline"
          title={t('signIn.email.title')}
          message={t('signIn.email.message')}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email.label')}
          placeholder={t('signIn.email.placeholder')}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={() => submitEmail()}
        />
      </Column>
    </Screen>
  );
}
