import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {detachClosedOrder, EMPTY_CART, type Cart} from '../../models/cart';
import {changesApplied} from '../records/actions';

export const cartSlice = createSlice({
  name: 'cart',
  initialState: {current: EMPTY_CART},
  reducers: {
    cartReplaced(state, {payload: cart}: PayloadAction<Cart>) {
      state.current = cart;
    },
  },
  extraReducers: builder =>
    builder.addCase(changesApplied, (state, {payload: {orders}}) => {
      const order = orders?.find(({id}) => id === state.current.savedOrder?.id);
      if (order && order.status !== 'open') {
        state.current = detachClosedOrder(state.current, order);
      }
    }),
});

export const {cartReplaced} = cartSlice.actions;
