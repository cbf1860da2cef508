import type {AreaRegistration} from '../types';

export type AccountParams = {
  Referral: undefined;
  Feedback: undefined;
  Devices: undefined;
  AccountDeletion: undefined;
};

export const accountArea: AreaRegistration = {};
