import {useTranslation} from 'react-i18next';

import {AppText, Badge, Column, ListRow, RowGroup, type IconName} from '../../../components';
import {useEmployeeName} from '../../../hooks/useEmployeeName';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {CashDay} from '../../../models/cash';
import type {CashEntry} from '../../../models/types';
import type {Tone} from '../../../theme';

const ENTRY_LOOKS: Record<CashEntry['kind'], {icon: IconName; tone: Tone; sign: string}> = {
  opening: {icon: 'cash-register', tone: 'primary', sign: ''},
  count: {icon: 'cash-check', tone: 'primary', sign: ''},
  in: {icon: 'cash-plus', tone: 'success', sign: '+'},
  repayment: {icon: 'notebook-check-outline', tone: 'success', sign: '+'},
  out: {icon: 'cash-minus', tone: 'warning', sign: '−'},
  refund: {icon: 'cash-refund', tone: 'danger', sign: '−'},
};

export function EntryList({day}: {day: CashDay}) {
  const {t} = useTranslation();
  if (day.entries.length === 0) {
    return (
      <AppText variant="secondary" align="center">
        {t('cash.noEntries')}
      </AppText>
    );
  }
  return (
    <RowGroup label={t('cash.entries')}>
      {day.entries.map(entry => (
        <EntryRow
          key={entry.id}
          entry={entry}
          isReplaced={entry.kind === 'opening' && entry.id !== day.opening?.id}
        />
      ))}
    </RowGroup>
  );
}

function EntryRow({entry, isReplaced}: {entry: CashEntry; isReplaced: boolean}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {isNarrow} = useLayout();
  const time = useDateFormat().formatTime(entry.at, entry.utcOffsetMinutes);
  const name = useEmployeeName(entry.employeeId);
  const {icon, tone, sign} = ENTRY_LOOKS[entry.kind];
  const kindLabel = t(entry.kind === 'count' ? 'cash.counted' : `cash.kinds.${entry.kind}`);
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={tone}
      title={entry.note ?? kindLabel}
      subtitle={`${time} · ${name}`}
      trailing={
        <Column gap={2} align="flex-end">
          <AppText variant="bodyStrong">{sign + formatMoney(entry.amount)}</AppText>
          {isReplaced && <Badge tone="neutral" label={t('cash.replaced')} />}
        </Column>
      }
    />
  );
}
