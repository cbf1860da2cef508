import {useTranslation} from 'react-i18next';

import {useRuntimeSnapshot} from '../../context/RuntimeContext';
import {isOfflineError, translateError} from '../../i18n/translateError';

export function useSignInMessages() {
  const {t} = useTranslation();
  const {hasSignedInBefore} = useRuntimeSnapshot();
  const offlineMessage = t(hasSignedInBefore ? 'errors.offline' : 'signIn.firstSignInOffline');

  function describeFailure(error: unknown): string {
    return isOfflineError(error) ? offlineMessage : translateError(t, error);
  }

  return {offlineMessage, describeFailure};
}
