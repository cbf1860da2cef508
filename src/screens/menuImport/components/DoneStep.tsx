import {useTranslation} from 'react-i18next';

import {Banner, Button, EmptyState, Screen, StackHeader} from '../../../components';
import type {ImportSummary} from '../../../features/menuImport/importMenu';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {formatCounts} from './ReviewSummary';

interface DoneStepProps {
  menuTitle: string;
  summary: ImportSummary;
  hasOtherSheets: boolean;
  onReview(): void;
}

export function DoneStep({menuTitle, summary, hasOtherSheets, onReview}: DoneStepProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const reviewAction = {label: t('menuImport.done.review'), onPress: onReview};
  return (
    <Screen
      header={<StackHeader title={t('menuImport.title')} subtitle={menuTitle} />}
      footer={
        <Button label={t('menuImport.done.seeProducts')} onPress={() => navigate('Products')} />
      }>
      <EmptyState
        icon="check-bold"
        iconColor="success"
        title={t('menuImport.done.title')}
        message={formatCounts(t, summary.addedCount, summary.changedCount)}
      />
      {summary.skippedCount > 0 && (
        <Banner
          message={t('menuImport.done.skipped', {count: summary.skippedCount})}
          action={reviewAction}
        />
      )}
      {hasOtherSheets && (
        <Banner tone="primary" message={t('menuImport.done.otherSheets')} action={reviewAction} />
      )}
    </Screen>
  );
}
