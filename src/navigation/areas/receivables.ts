import type {Permission} from '../../models/permissions';
import {OverdueBadge} from '../../screens/receivables/components/OverdueBadge';
import {CustomerDebtsScreen} from '../../screens/receivables/CustomerDebtsScreen';
import {ReceivablesScreen} from '../../screens/receivables/ReceivablesScreen';
import {RepaymentScreen} from '../../screens/receivables/RepaymentScreen';
import type {AreaRegistration} from '../types';

export type ReceivablesParams = {
  Receivables: undefined;
  CustomerDebts: {customerName: string};
  /** Without `receivableId`, the payment settles the customer's oldest debts first. */
  Repayment: {customerName: string; receivableId?: string};
};

const permission: Permission[] = ['canSell', 'canViewReports'];

export const receivablesArea: AreaRegistration = {
  screens: [
    {name: 'Receivables', component: ReceivablesScreen, permission},
    {name: 'CustomerDebts', component: CustomerDebtsScreen, permission},
    {name: 'Repayment', component: RepaymentScreen, permission},
  ],
  drawerEntries: [
    {
      route: 'Receivables',
      labelKey: 'receivables.title',
      icon: 'notebook-outline',
      Badge: OverdueBadge,
    },
  ],
};
