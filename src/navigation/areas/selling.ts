import {CashierScreen} from '../../screens/selling/cashier/CashierScreen';
import {OrdersBadge} from '../../screens/selling/orders/OrdersBadge';
import {OrdersScreen} from '../../screens/selling/orders/OrdersScreen';
import {PaymentScreen} from '../../screens/selling/payment/PaymentScreen';
import {ReceiptScreen} from '../../screens/selling/receipt/ReceiptScreen';
import type {AreaRegistration} from '../types';

export type SellingParams = {
  Cashier: undefined;
  Orders: undefined;
  Payment: undefined;
  Receipt: {saleId: string};
};

export const sellingArea: AreaRegistration = {
  tabs: [
    {name: 'Cashier', component: CashierScreen, permission: 'canSell'},
    {name: 'Orders', component: OrdersScreen, permission: 'canSell', Badge: OrdersBadge},
  ],
  screens: [
    {name: 'Payment', component: PaymentScreen, permission: 'canSell'},
    {name: 'Receipt', component: ReceiptScreen, permission: 'canSell'},
  ],
};
