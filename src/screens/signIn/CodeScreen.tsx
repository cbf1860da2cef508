import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  CODE_LENGTH,
  CodeField,
  Column,
  ConfirmSheet,
  Screen,
  StackHeader,
} from '../../components';
import {ResendButton} from '../../components/ResendButton';
import {useRuntime} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useDateFormat} from '../../i18n/useDateFormat';
import {useLanguage} from '../../i18n/useLanguage';
import type {PendingDeletion} from '../../runtime/appRuntime';
import {StepIntro} from './components/StepIntro';
import type {SignInScreenProps} from './routes';
import {useSignInMessages} from './useSignInMessages';

export function CodeScreen({navigation, route}: SignInScreenProps<'Code'>) {
  const {email} = route.params;
  const {t} = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const {formatTimestampDate} = useDateFormat();
  const {runAction, isBusy} = useAction();
  const {describeFailure} = useSignInMessages();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pendingDeletion, setPendingDeletion] = useState<PendingDeletion>();

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t('signIn.code.incomplete'));
      return;
    }
    void runAction(
      async () => setPendingDeletion(await runtime.signIn(email, submittedCode)),
      error => setErrorMessage(describeFailure(error)),
    );
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(undefined);
    // A code allows five attempts, so an extra keystroke must not submit the same one again.
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button label={t('signIn.code.submit')} isBusy={isBusy} onPress={() => submitCode(code)} />
      }>
      <Column gap={24}>
        <StepIntro
          icon="email-check-outline"
          title={t('signIn.code.title')}
          message={t('signIn.code.message', {email})}
        />
        <CodeField
          label={t('signIn.code.label')}
          value={code}
          error={errorMessage}
          onChangeText={changeCode}
          onSubmitEditing={() => submitCode(code)}
        />
      </Column>
      <ResendButton
        onResend={() => runtime.requestCode(email, language).then(() => changeCode(''))}
      />
      {pendingDeletion && (
        <ConfirmSheet
          isOpen
          isDestructive={false}
          title={t('signIn.deletion.title')}
          message={t('signIn.deletion.message', {
            date: formatTimestampDate(pendingDeletion.purgeAt),
          })}
          confirmLabel={t('signIn.deletion.keep')}
          cancelLabel={t('signIn.deletion.leave')}
          onConfirm={() => runAction(pendingDeletion.cancelDeletion)}
          onClose={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
