import type {Changes} from '../../models/types';
import {closedReceivables, sales} from '../../storage/collections';
import {RecordBatch} from '../../storage/recordBatch';
import {api, toQueryError} from '../api';
import type {AppDispatch, AppThunk} from '../types';
import type {SaleDetails} from './voidSale';

/** Reads the sale and its debt from the phone, or else from the server. Null when neither has it. */
export function loadSaleDetails(saleId: string): AppThunk<SaleDetails | null> {
  return async (_, getState, {database, http}) => {
    const batch = new RecordBatch(database);
    const [storedSale] = await sales.find(batch, [saleId]);
    const [closedReceivable] = await closedReceivables.find(batch, [saleId]);
    // The phone's copy of a debt can have repayments that the server has not received.
    const receivable = getState().receivables.byId[saleId] ?? closedReceivable;
    if (storedSale) {
      return {sale: storedSale, receivable};
    }
    const {data} = await http.post<Changes>('/sync/lookup', {ids: [saleId]});
    const sale = data.sales?.[0];
    return sale ? {sale, receivable: receivable ?? data.receivables?.[0]} : null;
  };
}

export const {useGetSaleDetailsQuery} = api.injectEndpoints({
  endpoints: build => ({
    getSaleDetails: build.query<SaleDetails | null, string>({
      queryFn: (saleId, {dispatch}) =>
        (dispatch as AppDispatch)(loadSaleDetails(saleId)).then(
          data => ({data}),
          error => ({error: toQueryError(error)}),
        ),
      providesTags: ['Records'],
    }),
  }),
});
