import {useTranslation} from 'react-i18next';

import {AppText, Banner, ListRow, RowGroup, Sheet, RowListSkeleton} from '../../../components';
import {
  useListRejectedActionsQuery,
  type RejectedRecord,
} from '../../../features/outbox/rejectedRecords';
import {useRejectionText} from '../useRejectionText';
import {RejectionButtons} from './RejectionButtons';

const MAX_LISTED_ROW_COUNT = 20;

export function RejectedRecordSheet({record, onClose}: {record: RejectedRecord; onClose(): void}) {
  const {t} = useTranslation();
  const {describeAction, describeReason} = useRejectionText();
  const {data: actions = [], isLoading} = useListRejectedActionsQuery(
    record.sequences.slice(0, MAX_LISTED_ROW_COUNT),
  );
  const unlistedCount = record.sequences.length - MAX_LISTED_ROW_COUNT;
  return (
    <Sheet
      isOpen
      title={t('common.sync.rejected', {count: record.sequences.length})}
      onClose={onClose}
      footer={<RejectionButtons records={[record]} onDone={onClose} />}>
      <Banner tone="danger" message={describeReason(record.code)} />
      {isLoading && <RowListSkeleton rowCount={1} />}
      <RowGroup>
        {actions.map((action, index) => (
          <ListRow key={index} title={describeAction(action)} />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText variant="secondary">
          {t('settings.sync.laterChanges', {count: unlistedCount})}
        </AppText>
      )}
    </Sheet>
  );
}
