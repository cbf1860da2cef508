import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ConfirmSheet, Row} from '../../../components';
import type {RejectedRecord} from '../../../features/outbox/rejectedRecords';
import {discardRejectedRows, retryRejectedRows} from '../../../features/outbox/rejectionThunks';
import {useAppDispatch, usePermission} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {sumBy} from '../../../utils/collections';

interface RejectionButtonsProps {
  records: RejectedRecord[];
  onDone?(): void;
}

/** Anybody may retry. Only the owner may discard, and is asked first. */
export function RejectionButtons({records, onDone}: RejectionButtonsProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isBusy} = useAction();
  const isOwner = usePermission('isOwner');
  // Rows that are rejected while the question is open are not part of its answer.
  const [recordsToDiscard, setRecordsToDiscard] = useState<RejectedRecord[]>();
  const isPlural = records.length > 1;

  async function retryRecords() {
    await dispatch(retryRejectedRows(records.map(record => record.recordId)));
    onDone?.();
  }

  async function discardRecords(confirmedRecords: RejectedRecord[]) {
    await dispatch(discardRejectedRows(confirmedRecords.map(record => record.recordId)));
    setRecordsToDiscard(undefined);
    onDone?.();
  }

  return (
    <Row gap={8} align="stretch">
      {isOwner && (
        <Button
          flex={1}
          variant="dangerTinted"
          label={t(isPlural ? 'settings.sync.discardAll' : 'settings.sync.discard')}
          onPress={() => setRecordsToDiscard(records)}
        />
      )}
      <Button
        flex={1}
        label={t(isPlural ? 'settings.sync.retryAll' : 'common.retry')}
        isBusy={isBusy}
        onPress={() => runAction(retryRecords)}
      />
      {recordsToDiscard && (
        <ConfirmSheet
          isOpen
          title={t('settings.sync.discardTitle', {
            count: sumBy(recordsToDiscard, record => record.sequences.length),
          })}
          message={t('settings.sync.discardMessage')}
          confirmLabel={t('settings.sync.discardConfirm')}
          onConfirm={() => runAction(() => discardRecords(recordsToDiscard))}
          onClose={() => setRecordsToDiscard(undefined)}
        />
      )}
    </Row>
  );
}
