import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components';
import {
  useListRejectedActionsQuery,
  type RejectedRecord,
} from '../../../features/outbox/rejectedRecords';
import {useRejectionText} from '../useRejectionText';

/** Reads its own first row, so that only the rows on screen are loaded. */
export function RejectedRecordRow({record, onPress}: {record: RejectedRecord; onPress(): void}) {
  const {t} = useTranslation();
  const {describeAction, describeReason} = useRejectionText();
  const [action] = useListRejectedActionsQuery(record.sequences.slice(0, 1)).currentData ?? [];
  const laterCount = record.sequences.length - 1;
  const laterText =
    laterCount > 0 ? ` ${t('settings.sync.laterChanges', {count: laterCount})}` : '';
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={action ? describeAction(action) : t('settings.sync.change')}
      subtitle={describeReason(record.code) + laterText}
      onPress={onPress}
    />
  );
}
