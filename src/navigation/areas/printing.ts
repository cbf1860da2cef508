import type {AreaRegistration} from '../types';

export type PrintingParams = {
  PrinterSettings: undefined;
};

export const printingArea: AreaRegistration = {};
