import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {detachClosedOrder, EMPTY_CART, rebaseCart, type Cart} from '../../models/cart';
import {changesApplied, recordsRemoved} from '../records/actions';

export const cartSlice = createSlice({
  name: 'cart',
  initialState: {current: EMPTY_CART},
  reducers: {
    cartReplaced(state, {payload: cart}: PayloadAction<Cart>) {
      state.current = cart;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(changesApplied, (state, {payload: {orders}}) => {
        const order = orders?.find(({id}) => id === state.current.savedOrder?.id);
        if (order) {
          const updateCart = order.status === 'open' ? rebaseCart : detachClosedOrder;
          state.current = updateCart(state.current, order);
        }
      })
      // The server has no such order, so its lines must be saved whole, as a new one.
      .addCase(recordsRemoved, ({current: cart}, {payload: ids}) => {
        if (cart.savedOrder && ids.includes(cart.savedOrder.id)) {
          delete cart.savedOrder;
        }
      }),
});

export const {cartReplaced} = cartSlice.actions;
