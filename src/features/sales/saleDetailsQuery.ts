import type {Changes} from '../../models/types';
import {RecordBatch} from '../../storage/recordBatch';
import {api} from '../api';
import {runThunkQuery} from '../thunkQuery';
import type {AppThunk} from '../types';
import {readStoredSaleDetails, type SaleDetails} from './storedSaleDetails';

/** Reads the sale and its debt from the phone, or else from the server. Null when neither has it. */
export function loadSaleDetails(saleId: string): AppThunk<SaleDetails | null> {
  return async (_, getState, {database, http}) => {
    const stored = await readStoredSaleDetails(new RecordBatch(database), getState(), saleId);
    if (stored.sale) {
      return {sale: stored.sale, receivable: stored.receivable};
    }
    const {data} = await http.post<Changes>('/sync/lookup', {ids: [saleId]});
    const sale = data.sales?.[0];
    return sale ? {sale, receivable: stored.receivable ?? data.receivables?.[0]} : null;
  };
}

export const {useGetSaleDetailsQuery} = api.injectEndpoints({
  endpoints: build => ({
    getSaleDetails: build.query<SaleDetails | null, string>({
      queryFn: (saleId, {dispatch}) => runThunkQuery(loadSaleDetails(saleId), dispatch),
      providesTags: ['Records'],
    }),
  }),
});
