import {LicensesScreen} from '../../screens/settings/LicensesScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {StoreSettingsScreen} from '../../screens/settings/StoreSettingsScreen';
import {SyncStatusScreen} from '../../screens/settings/SyncStatusScreen';
import type {AreaRegistration} from '../types';

export type SettingsParams = {
  Settings: undefined;
  StoreSettings: undefined;
  SyncStatus: undefined;
  Licenses: undefined;
};

export const settingsArea: AreaRegistration = {
  screens: [
    {name: 'Settings', component: SettingsScreen},
    {name: 'StoreSettings', component: StoreSettingsScreen, permission: 'isOwner'},
    {name: 'SyncStatus', component: SyncStatusScreen},
    {name: 'Licenses', component: LicensesScreen},
  ],
  drawerEntries: [{route: 'Settings', labelKey: 'settings.title', icon: 'cog-outline'}],
};
