import type {AreaRegistration} from '../types';

export type RecordsParams = {
  Home: undefined;
  History: undefined;
  SaleDetail: {saleId: string};
  DeletionHistory: undefined;
};

export const recordsArea: AreaRegistration = {};
