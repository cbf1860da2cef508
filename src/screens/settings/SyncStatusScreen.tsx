import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Column,
  GroupItem,
  IconButton,
  Screen,
  SectionLabel,
  showToast,
  StackHeader,
} from '../../components';
import {selectRejectedRecords} from '../../features/outbox/rejectedRecords';
import {syncNow} from '../../features/sync/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {SCREEN_MARGIN} from '../../theme';
import {RejectedRecordRow} from './components/RejectedRecordRow';
import {RejectedRecordSheet} from './components/RejectedRecordSheet';
import {RejectionButtons} from './components/RejectionButtons';
import {SyncSummary} from './components/SyncSummary';

export function SyncStatusScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isBusy} = useAction();
  const records = useAppSelector(selectRejectedRecords);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRecord = records.find(record => record.recordId === selectedId);
  const hasRejections = records.length > 0;
  const syncButtonProps = {
    icon: 'sync',
    label: t('settings.sync.syncNow'),
    onPress: () =>
      runAction(async () => {
        await dispatch(syncNow());
        showToast('success', t('settings.sync.finished'));
      }),
  } as const;

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('settings.sync.title')}
          actions={hasRejections && <IconButton {...syncButtonProps} isDisabled={isBusy} />}
        />
      }
      footer={
        hasRejections ? (
          <RejectionButtons records={records} />
        ) : (
          <Button {...syncButtonProps} isBusy={isBusy} />
        )
      }>
      <FlashList
        data={records}
        keyExtractor={record => record.recordId}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap={12}>
            <SyncSummary />
            {hasRejections && <SectionLabel label={t('settings.sync.rejected')} />}
          </Column>
        }
        renderItem={({item: record, index}) => (
          <GroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <RejectedRecordRow record={record} onPress={() => setSelectedId(record.recordId)} />
          </GroupItem>
        )}
      />
      {selectedRecord && (
        <RejectedRecordSheet record={selectedRecord} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN},
});
