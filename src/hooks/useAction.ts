import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../components/toast';
import {translateError} from '../i18n/translateError';

/** Shows the translated message of `error` as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const {t} = useTranslation();
  return useCallback(error => showToast('error', translateError(t, error)), [t]);
}

/**
 * Runs one asynchronous user action at a time: a call is ignored while `isBusy`. A failure goes to
 * `onError`, which defaults to a toast. `runAction` resolves true when the action succeeded.
 */
export function useAction() {
  const showErrorToast = useErrorToast();
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before `isBusy` is rendered.
  const isRunning = useRef(false);

  const runAction = useCallback(
    async (
      action: () => unknown,
      onError: (error: unknown, showErrorToast: (error: unknown) => void) => void = showErrorToast,
    ) => {
      if (isRunning.current) {
        return false;
      }
      isRunning.current = true;
      setIsBusy(true);
      try {
        await action();
        return true;
      } catch (error) {
        onError(error, showErrorToast);
        return false;
      } finally {
        isRunning.current = false;
        setIsBusy(false);
      }
    },
    [showErrorToast],
  );

  return {runAction, isBusy};
}
