import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import type {AreaRegistration} from '../types';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsArea: AreaRegistration = {
  screens: [{name: 'Reports', component: ReportsScreen, permission: 'canViewReports'}],
  drawerEntries: [{route: 'Reports', labelKey: 'reports.title', icon: 'chart-bar'}],
};
