import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account, Session} from '../../models/types';

interface SessionState {
  token?: string;
  account?: Account;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, {payload: {token, account}}: PayloadAction<Session>) => ({token, account}),
    tokenRenewed(state, {payload: token}: PayloadAction<string>) {
      state.token = token;
    },
    accountReceived(state, {payload: account}: PayloadAction<Account>) {
      state.account = account;
    },
  },
});

export const {signedIn, tokenRenewed, accountReceived} = sessionSlice.actions;
