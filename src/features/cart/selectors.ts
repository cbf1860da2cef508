import {createSelector} from '@reduxjs/toolkit';
import {calculateOrderTotals} from '../../models/order';
import type {RootState} from '../types';

export const selectCart = (state: RootState) => state.cart.current;

export const selectCartTotals = createSelector([selectCart], cart => calculateOrderTotals(cart));
