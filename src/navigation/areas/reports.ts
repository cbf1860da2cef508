import type {AreaRegistration} from '../types';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsArea: AreaRegistration = {};
