import type {AreaRegistration} from '../types';

export type CashParams = {
  CashCount: undefined;
};

export const cashArea: AreaRegistration = {};
