import {createSelector} from '@reduxjs/toolkit';
import type {Order} from '../../models/types';
import {selectDeviceLetter} from '../session/selectors';
import type {RootState} from '../types';

const selectOrdersById = (state: RootState) => state.orders.byId;

/** Returns the orders that are unpaid or in progress, oldest first. */
export const selectWaitingOrders = createSelector([selectOrdersById], ordersById =>
  Object.values(ordersById).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export const selectWaitingOrderCount = (state: RootState) => selectWaitingOrders(state).length;

/** Returns one more than the highest number that the phone knows for `businessDate`. */
export function selectNextOrderNumber(
  state: RootState,
  businessDate: string,
): Pick<Order, 'number' | 'deviceLetter'> {
  return {
    number: (state.days.highestNumberByDate[businessDate] ?? 0) + 1,
    deviceLetter: selectDeviceLetter(state),
  };
}
