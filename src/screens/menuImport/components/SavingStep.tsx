import {usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText, EmptyState, ProgressBar, Screen, showToast} from '../../../components';
import type {ImportProgress} from '../../../features/menuImport/importMenu';

export function SavingStep({progress: {savedCount, totalCount}}: {progress: ImportProgress}) {
  const {t} = useTranslation();
  usePreventRemove(true, () => showToast('info', t('menuImport.saving.message')));
  return (
    <Screen>
      <EmptyState
        icon="tray-arrow-down"
        title={t('menuImport.saving.title')}
        message={t('menuImport.saving.message')}>
        <ProgressBar label={t('menuImport.saving.title')} fraction={savedCount / totalCount} />
        <AppText variant="secondaryStrong" color="textSecondary" align="center">
          {t('menuImport.saving.progress', {savedCount, totalCount})}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
