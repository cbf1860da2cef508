import {countDays, type DateRange} from '../../models/businessDate';
import {buildExportRows} from '../../models/export/rows';
import {MAX_FREE_EXPORT_DAY_COUNT} from '../../models/limits';
import {downloadBase64} from '../../services/api/downloadBase64';
import type {SharedFile} from '../../services/types';
import {sales} from '../../storage/collections';
import {RecordBatch} from '../../storage/recordBatch';
import {isDefined, sumBy} from '../../utils/collections';
import {selectStoredDates, selectWindowStartDate} from '../days/selectors';
import {selectIsPro} from '../session/selectors';
import {selectStore} from '../settings/selectors';
import {requirePermission} from '../staff/selectors';
import {syncNow} from '../sync/thunks';
import type {AppThunk} from '../types';

const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const MAX_PHONE_ROW_COUNT = 10_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

export type ExportStage = 'syncing' | 'writing' | 'downloading';

export type ExportResult = {status: 'created'; file: SharedFile} | {status: 'needsPro'};

interface ExportOptions {
  onStage?(stage: ExportStage): void;
  signal?: AbortSignal;
}

/** Resolves undefined when the phone does not hold the whole range, or it has too many rows. */
function writeOnPhone({from, to}: DateRange): AppThunk<string | undefined> {
  return async (_, getState, {database}) => {
    const state = getState();
    if (from < selectWindowStartDate(state)) {
      return undefined;
    }
    const batch = new RecordBatch(database);
    const dates = selectStoredDates(state).filter(date => date >= from && date <= to);
    const entries = await sales.listEntries(batch, dates);
    if (sumBy(entries, entry => entry.transactions.length) > MAX_PHONE_ROW_COUNT) {
      return undefined;
    }
    const records = await sales.find(
      batch,
      entries.map(entry => entry.id),
    );
    const {currencyExponent} = selectStore(state);
    const {writeWorkbook} = await import('../../models/export/workbook');
    return writeWorkbook(
      buildExportRows(records.filter(isDefined), currencyExponent),
      currencyExponent,
    );
  };
}

function downloadFromServer(range: DateRange, {onStage, signal}: ExportOptions): AppThunk<string> {
  return (_, __, {http}) => {
    onStage?.('downloading');
    const config = {params: range, timeout: DOWNLOAD_TIMEOUT_MS, signal};
    return downloadBase64(http, '/exports/transactions', config);
  };
}

/** Syncs first, so that the file has every phone's sales. Without a connection it rejects. */
export function exportTransactions(
  range: DateRange,
  options: ExportOptions = {},
): AppThunk<ExportResult> {
  return async (dispatch, getState) => {
    requirePermission(getState(), 'canViewReports');
    options.onStage?.('syncing');
    await dispatch(syncNow());

    // PRO expires by the server's clock, which the sync has just read.
    const serverTimeMs = Date.parse(getState().pull.lastSyncedAt ?? '');
    if (countDays(range) > MAX_FREE_EXPORT_DAY_COUNT && !selectIsPro(getState(), serverTimeMs)) {
      return {status: 'needsPro'};
    }

    options.onStage?.('writing');
    const base64 =
      (await dispatch(writeOnPhone(range))) ?? (await dispatch(downloadFromServer(range, options)));
    const dates = range.from === range.to ? range.to : `${range.from}-to-${range.to}`;
    return {
      status: 'created',
      file: {fileName: `transactions-${dates}.xlsx`, contentType: CONTENT_TYPE, base64},
    };
  };
}
