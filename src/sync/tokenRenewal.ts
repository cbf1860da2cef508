import {jwtDecode} from 'jwt-decode';
import {tokenRenewed} from '../features/session/sessionSlice';
import type {Session} from '../models/types';
import type {SyncContext} from './types';

/** Tokens last 30 days, so a phone in use renews daily and can always stay offline for 29. */
const MIN_REMAINING_MS = 29 * 86_400_000;

/** Compares the expiry with the server's time, since the phone's clock can be wrong. */
export async function renewTokenIfDue({http, commit, dispatch, getState}: SyncContext) {
  const {session, pull} = getState();
  if (!session.token || !pull.lastSyncedAt) {
    return;
  }
  const expiryMs = (jwtDecode(session.token).exp ?? 0) * 1000;
  if (expiryMs - Date.parse(pull.lastSyncedAt) < MIN_REMAINING_MS) {
    const {data} = await http.post<Session>('/auth/renew');
    if (data?.token) {
      await commit(() => dispatch(tokenRenewed(data.token)));
    }
  }
}
