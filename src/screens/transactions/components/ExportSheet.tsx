import {useTranslation} from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  Column,
  DateRangeChip,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Sheet,
} from '../../../components';
import {ProPromptSheet} from '../../../components/ProPromptSheet';
import type {ExportStage} from '../../../features/export/exportTransactions';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useToday} from '../../../hooks/useToday';
import {isOfflineError, translateError} from '../../../i18n/translateError';
import {useDateFormat} from '../../../i18n/useDateFormat';
import {resolveDateRange, type DateRangeSelection} from '../../../models/dateRangePresets';
import {ApiError} from '../../../services/api/apiError';
import {useExport} from '../useExport';

const STAGE_FRACTIONS: Record<ExportStage, number> = {
  syncing: 0.25,
  writing: 0.6,
  downloading: 0.75,
};

interface ExportSheetProps {
  selection: DateRangeSelection;
  onSelectionChange(selection: DateRangeSelection): void;
  onClose(): void;
}

/** The sheet is open for as long as it is mounted. */
export function ExportSheet({selection, onSelectionChange, onClose}: ExportSheetProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {formatDateRange} = useDateFormat();
  const isOffline = useIsOffline();
  const {state, startExport, resetExport} = useExport(onClose);
  const range = resolveDateRange(selection, today);

  function renderStatus() {
    if (state.status === 'running') {
      const label = t(`records.export.stages.${state.stage}`);
      return (
        <Column gap={8} aria-live="polite">
          <AppText variant="secondaryStrong">{label}</AppText>
          <ProgressBar label={label} fraction={STAGE_FRACTIONS[state.stage]} />
        </Column>
      );
    }
    if (isOffline || (state.status === 'failed' && isOfflineError(state.error))) {
      return <Banner icon="cloud-off-outline" message={t('records.export.offline')} />;
    }
    if (state.status === 'failed') {
      const hasTooManyRows =
        state.error instanceof ApiError && state.error.code === 'range_too_long';
      return (
        <Banner
          tone="danger"
          message={
            hasTooManyRows ? t('records.export.tooManyRows') : translateError(t, state.error)
          }
        />
      );
    }
    return null;
  }

  return (
    <Sheet
      isOpen
      title={t('records.export.title')}
      onClose={onClose}
      footer={
        <>
          {renderStatus()}
          <Button
            icon="tray-arrow-up"
            label={t(state.status === 'failed' ? 'common.retry' : 'records.export.start')}
            isBusy={state.status === 'running'}
            onPress={() => {
              void startExport(range);
            }}
          />
        </>
      }>
      {state.status !== 'running' && (
        <Row>
          <DateRangeChip value={selection} today={today} onChange={onSelectionChange} />
        </Row>
      )}
      <RowGroup>
        <ListRow
          icon="file-excel-outline"
          tone="success"
          title={formatDateRange(range)}
          subtitle={t('records.export.contents')}
        />
      </RowGroup>
      <ProPromptSheet
        isOpen={state.status === 'needsPro'}
        limit="export"
        onClose={resetExport}
        onLeave={onClose}
      />
    </Sheet>
  );
}
