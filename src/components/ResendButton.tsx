import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {useAction} from '../hooks/useAction';
import {useCountdown} from '../hooks/useCountdown';
import {Button} from './Button';
import {showToast} from './toast';

const RESEND_DELAY_MS = 30_000;

/** Mount it when a code has just been mailed. */
export function ResendButton({onResend}: {onResend(): Promise<void>}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {runAction, isBusy} = useAction();
  const [sentAtMs, setSentAtMs] = useState(() => clock.getTimeMs());
  const seconds = useCountdown(sentAtMs + RESEND_DELAY_MS);

  async function resendCode() {
    await onResend();
    setSentAtMs(clock.getTimeMs());
    showToast('success', t('signIn.code.resent'));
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
