import type {DateRangeSelection} from '../../models/dateRangePresets';
import type {Permission} from '../../models/permissions';
import type {SaleKind} from '../../models/saleFilter';
import {DeletionHistoryScreen} from '../../screens/deletionHistory/DeletionHistoryScreen';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {SaleDetailScreen} from '../../screens/transactions/SaleDetailScreen';
import {TransactionsScreen} from '../../screens/transactions/TransactionsScreen';
import type {AreaRegistration} from '../types';

export type RecordsParams = {
  Home: undefined;
  History: {range: DateRangeSelection; kind?: SaleKind} | undefined;
  SaleDetail: {saleId: string};
  DeletionHistory: undefined;
};

const HISTORY_PERMISSIONS: Permission[] = ['canSell', 'canViewReports', 'canDelete'];

export const recordsArea: AreaRegistration = {
  tabs: [
    {name: 'Home', component: HomeScreen, permission: 'canViewReports'},
    {name: 'History', component: TransactionsScreen, permission: HISTORY_PERMISSIONS},
  ],
  screens: [
    {name: 'SaleDetail', component: SaleDetailScreen, permission: HISTORY_PERMISSIONS},
    {
      name: 'DeletionHistory',
      component: DeletionHistoryScreen,
      permission: ['canViewReports', 'canDelete'],
    },
  ],
  drawerEntries: [
    {route: 'DeletionHistory', labelKey: 'records.deletions.title', icon: 'delete-clock-outline'},
  ],
};
