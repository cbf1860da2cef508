import {isOrderWaiting} from '../../models/order';
import type {Order} from '../../models/types';
import {createRecordReducer} from '../records/createRecordReducer';

export const ordersReducer = createRecordReducer<Order>(changes => changes.orders, isOrderWaiting);
