import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AppText,
  Button,
  CODE_LENGTH,
  CodeField,
  ConfirmSheet,
  Banner,
  Sheet,
  showToast,
} from '../../../components';
import {ResendButton} from '../../../components/ResendButton';
import {requestPinResetCode, resetOwnerPin} from '../../../features/staff/pinResetThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {translateError} from '../../../i18n/translateError';
import {useLanguage} from '../../../i18n/useLanguage';
import {NewPinSheet} from './NewPinSheet';

interface OwnerPinResetProps {
  onReset(): void;
  onClose(): void;
}

/** Three sheets in turn: mail a code, choose the PIN while it arrives, and enter the code. */
export function OwnerPinReset({onReset, onClose}: OwnerPinResetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const {runAction, isBusy} = useAction();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [pin, setPin] = useState<string>();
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
      <ConfirmSheet
        isOpen
        isDestructive={false}
        title={t('staff.reset.title')}
        message={t('staff.reset.message')}
        confirmLabel={t('signIn.email.submit')}
        onConfirm={() => runAction(sendCode, showError)}
        onClose={onClose}>
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      </ConfirmSheet>
    );
  }
  if (!pin) {
    return (
      <NewPinSheet
        title={t('staff.reset.title')}
        hint={t('staff.reset.pinHint')}
        onChoose={setPin}
        onClose={onClose}
      />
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
