import {useTranslation} from 'react-i18next';

import {ErrorState, Screen} from '../../components';
import {useRuntime} from '../../context/RuntimeContext';

export function StorageFailureScreen() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  return (
    <Screen>
      <ErrorState
        title={t('common.startup.failedTitle')}
        message={t('common.startup.failedMessage')}
        onRetry={() => runtime.start()}
      />
    </Screen>
  );
}
