import {listDates, type DateRange} from '../../models/businessDate';
import {buildSalesReport} from '../../models/report';
import type {ReportRanges} from '../../models/reportPeriod';
import type {Language, SalesReport} from '../../models/types';
import {downloadBase64} from '../../services/api/downloadBase64';
import type {SharedFile} from '../../services/types';
import {readDaySummaries} from '../../storage/daySummaries';
import {RecordBatch} from '../../storage/recordBatch';
import {api} from '../api';
import {selectWindowStartDate} from '../days/selectors';
import {requirePermission} from '../staff/selectors';
import {syncNow} from '../sync/thunks';
import {runThunkQuery} from '../thunkQuery';
import type {AppThunk} from '../types';

const REPORT_TIMEOUT_MS = 120_000;

/** The server is asked only after a sync, since its totals would lack this phone's waiting sales. */
export function loadSalesReport(range: DateRange): AppThunk<SalesReport> {
  return async (dispatch, getState, {database, http}) => {
    requirePermission(getState(), 'canViewReports');
    if (range.from >= selectWindowStartDate(getState())) {
      return buildSalesReport(await readDaySummaries(new RecordBatch(database), listDates(range)));
    }
    await dispatch(syncNow());
    const config = {params: range, timeout: REPORT_TIMEOUT_MS};
    return (await http.get<SalesReport>('/reports/sales', config)).data;
  };
}

export function downloadReportPdf(
  {current, previous}: ReportRanges,
  language: Language,
): AppThunk<SharedFile> {
  return async (dispatch, getState, {http}) => {
    requirePermission(getState(), 'canViewReports');
    await dispatch(syncNow());
    const base64 = await downloadBase64(http, '/reports/sales.pdf', {
      params: {...current, previousFrom: previous.from, previousTo: previous.to, language},
      timeout: REPORT_TIMEOUT_MS,
    });
    return {
      fileName: `report-${current.from}-to-${current.to}.pdf`,
      contentType: 'application/pdf',
      base64,
    };
  };
}

interface ReportRequest {
  range: DateRange;
  /** True to follow each new sale, which is too costly for a report that the server sums. */
  isLive: boolean;
}

export const {useGetSalesReportQuery} = api.injectEndpoints({
  endpoints: build => ({
    getSalesReport: build.query<SalesReport, ReportRequest>({
      queryFn: ({range}, {dispatch}) => runThunkQuery(loadSalesReport(range), dispatch),
      providesTags: (_, __, {isLive}) => (isLive ? ['Records'] : []),
    }),
  }),
});
