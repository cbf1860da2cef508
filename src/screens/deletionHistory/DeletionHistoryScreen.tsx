import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  OfflineState,
  Screen,
  RowListSkeleton,
  StackHeader,
} from '../../components';
import {DayList} from '../../components/DayList';
import {useStoredDaysMessage} from '../../hooks/useServerPaging';
import type {DeletionLog} from '../../models/types';
import {DeletionRow} from './components/DeletionRow';
import {DeletionSheet} from './components/DeletionSheet';
import {useDeletionLogs} from './useDeletionLogs';

const getDeletionDate = (log: DeletionLog) => log.deletion.businessDate;

export function DeletionHistoryScreen() {
  const {t} = useTranslation();
  const storedDaysMessage = useStoredDaysMessage();
  const {logs, paging, hasReadFailed, retryRead} = useDeletionLogs();
  const [openLog, setOpenLog] = useState<DeletionLog>();
  const hasRows = logs !== undefined && logs.length > 0 && !hasReadFailed;

  function renderPlaceholder() {
    if (hasReadFailed || paging.status === 'failed') {
      return <ErrorState onRetry={hasReadFailed ? retryRead : paging.retry} />;
    }
    if (!logs || paging.status === 'loading') {
      return <RowListSkeleton />;
    }
    if (paging.status === 'offline') {
      return (
        <OfflineState
          message={`${t('records.deletions.noneStored')} ${storedDaysMessage}`}
          onRetry={paging.retry}
        />
      );
    }
    return (
      <EmptyState
        icon="delete-clock-outline"
        title={t('records.deletions.empty.title')}
        message={t('records.deletions.empty.message')}
      />
    );
  }

  return (
    <Screen isScrollable={!hasRows} header={<StackHeader title={t('records.deletions.title')} />}>
      {hasRows ? (
        <DayList
          records={logs}
          getDate={getDeletionDate}
          renderRecord={log => <DeletionRow log={log} onPress={() => setOpenLog(log)} />}
          paging={paging}
        />
      ) : (
        renderPlaceholder()
      )}
      {openLog && <DeletionSheet log={openLog} onClose={() => setOpenLog(undefined)} />}
    </Screen>
  );
}
