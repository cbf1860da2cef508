import type {AreaRegistration} from '../types';

export type SettingsParams = {
  Settings: undefined;
  StoreSettings: undefined;
  SyncStatus: undefined;
};

export const settingsArea: AreaRegistration = {};
