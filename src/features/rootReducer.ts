import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {feedbackSlice} from './account/feedbackSlice';
import {api} from './api';
import {cartSlice} from './cart/cartSlice';
import {categoriesReducer, modifierGroupsReducer, productsReducer} from './catalog/reducers';
import {daysSlice} from './days/daysSlice';
import {ordersReducer} from './orders/reducer';
import {outboxSlice} from './outbox/outboxSlice';
import {photosSlice} from './photos/photosSlice';
import {photoUrisSlice} from './photos/photoUrisSlice';
import {receivablesReducer} from './receivables/reducer';
import {sessionSlice} from './session/sessionSlice';
import {settingsSlice} from './settings/settingsSlice';
import {employeeSwitchSlice} from './staff/employeeSwitchSlice';
import {employeesReducer, positionsReducer} from './staff/reducers';
import {stockSlice} from './stock/stockSlice';
import {connectionSlice} from './sync/connectionSlice';
import {pullSlice} from './sync/pullSlice';

/** Each is stored under its name here, and may be changed only inside a commit. */
export const persistedReducers = {
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  employees: employeesReducer,
  positions: positionsReducer,
  employeeSwitch: employeeSwitchSlice.reducer,
  categories: categoriesReducer,
  modifierGroups: modifierGroupsReducer,
  products: productsReducer,
  stock: stockSlice.reducer,
  cart: cartSlice.reducer,
  orders: ordersReducer,
  receivables: receivablesReducer,
  days: daysSlice.reducer,
  photos: photosSlice.reducer,
  outbox: outboxSlice.reducer,
  pull: pullSlice.reducer,
};

export const transientReducers = {
  connection: connectionSlice.reducer,
  feedback: feedbackSlice.reducer,
  photoUris: photoUrisSlice.reducer,
  [api.reducerPath]: api.reducer,
};

export type RootState = StateFromReducersMapObject<
  typeof persistedReducers & typeof transientReducers
>;
