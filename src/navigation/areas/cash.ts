import type {CashEntryInput} from '../../features/cash/thunks';
import {CashCountScreen} from '../../screens/cash/CashCountScreen';
import {CashEntryScreen} from '../../screens/cash/CashEntryScreen';
import {CashOnHand} from '../../screens/cash/components/CashOnHand';
import type {AreaRegistration} from '../types';

export type CashParams = {
  CashCount: undefined;
  CashEntry: Pick<CashEntryInput, 'kind'>;
};

export const cashArea: AreaRegistration = {
  screens: [
    {name: 'CashCount', component: CashCountScreen, permission: 'canViewReports'},
    {name: 'CashEntry', component: CashEntryScreen, permission: 'canViewReports'},
  ],
  drawerEntries: [{route: 'CashCount', labelKey: 'cash.title', icon: 'cash-register'}],
  DrawerSummary: CashOnHand,
};
