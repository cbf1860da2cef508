import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, showToast} from '../../../components';
import {useRuntime} from '../../../context/RuntimeContext';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../hooks/useAction';
import {useCountdown} from '../../../hooks/useCountdown';
import {useLanguage} from '../../../i18n/useLanguage';

const RESEND_DELAY_MS = 30_000;

export function ResendButton({email, onResent}: {email: string; onResent(): void}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const runtime = useRuntime();
  const language = useLanguage();
  const {runAction, isBusy} = useAction();
  const [sentAtMs, setSentAtMs] = useState(() => clock.getTimeMs());
  const seconds = useCountdown(sentAtMs + RESEND_DELAY_MS);

  async function resendCode() {
    await runtime.requestCode(email, language);
    setSentAtMs(clock.getTimeMs());
    showToast('success', t('signIn.code.resent'));
    onResent();
  }

  return (
    <Button
      variant="text"
      size="small"
      label={seconds > 0 ? t('signIn.code.resendIn', {seconds}) : t('signIn.code.resend')}
      isDisabled={seconds > 0}
      isBusy={isBusy}
      onPress={() => runAction(resendCode)}
    />
  );
}
