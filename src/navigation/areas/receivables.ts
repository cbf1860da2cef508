import type {AreaRegistration} from '../types';

export type ReceivablesParams = {
  Receivables: undefined;
};

export const receivablesArea: AreaRegistration = {};
