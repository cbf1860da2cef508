import type {AreaRegistration} from '../types';

export type SellingParams = {
  Cashier: undefined;
  Orders: undefined;
  Payment: undefined;
  Receipt: {saleId: string};
};

export const sellingArea: AreaRegistration = {};
