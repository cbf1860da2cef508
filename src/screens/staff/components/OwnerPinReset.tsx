import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  CODE_LENGTH,
  CodeField,
  Keypad,
  Sheet,
  showToast,
} from '../../../components';
import {ResendButton} from '../../../components/ResendButton';
import {requestPinResetCode, resetOwnerPin} from '../../../features/staff/pinResetThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {translateError} from '../../../i18n/translateError';
import {useLanguage} from '../../../i18n/useLanguage';
import {useNewPinEntry} from '../useNewPinEntry';
import {PinPrompt} from './PinPrompt';

interface OwnerPinResetProps {
  onReset(): void;
  onClose(): void;
}

/** One sheet with three steps: mail a code, choose the PIN while it arrives, and enter the code. */
export function OwnerPinReset({onReset, onClose}: OwnerPinResetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const {runAction, isBusy} = useAction();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [pin, setPin] = useState<string>();
  const {promptProps, keypadProps} = useNewPinEntry(setPin);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown) => setErrorMessage(translateError(t, error));

  async function sendCode() {
    await dispatch(requestPinResetCode(language));
    setIsCodeSent(true);
    setCode('');
    setErrorMessage(undefined);
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(undefined);
  }

  function submitCode(newPin: string) {
    if (code.length < CODE_LENGTH) {
      setErrorMessage(t('signIn.code.incomplete'));
      return;
    }
    void runAction(async () => {
      await dispatch(resetOwnerPin(code, newPin));
      onReset();
      showToast('success', t('staff.pin.ownerSaved'));
    }, showError);
  }

  if (!isCodeSent) {
    return (
      <Sheet
        isOpen
        title={t('staff.reset.title')}
        onClose={onClose}
        footer={
          <Button
            icon="email-outline"
            label={t('signIn.email.submit')}
            isBusy={isBusy}
            onPress={() => runAction(sendCode, showError)}
          />
        }>
        <AppText color="textSecondary">{t('staff.reset.message')}</AppText>
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      </Sheet>
    );
  }
  if (!pin) {
    return (
      <Sheet
        isOpen
        title={t('staff.reset.title')}
        onClose={onClose}
        footer={<Keypad {...keypadProps} />}>
        <PinPrompt {...promptProps} hint={t('staff.reset.pinHint')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={t('signIn.code.title')}
      onClose={onClose}
      footer={
        <Button label={t('staff.reset.submit')} isBusy={isBusy} onPress={() => submitCode(pin)} />
      }>
      <AppText color="textSecondary">{t('staff.reset.codeMessage')}</AppText>
      <CodeField
        label={t('signIn.code.label')}
        value={code}
        error={errorMessage}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(pin)}
      />
      <ResendButton onResend={sendCode} />
    </Sheet>
  );
}
