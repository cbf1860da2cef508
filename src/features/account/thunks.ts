import {cleanNote} from '../../models/text';
import type {Account, Schemas} from '../../models/types';
import {accountReceived} from '../session/sessionSlice';
import {requirePermission} from '../staff/selectors';
import type {AppThunk} from '../types';
import {feedbackSent, feedbackSubmitted} from './feedbackSlice';

export function claimReferral(code: string): AppThunk {
  return async (dispatch, getState, {http, commit}) => {
    requirePermission(getState(), 'isOwner');
    const claim: Schemas['ReferralClaim'] = {code};
    const {data: account} = await http.post<Account>('/referrals/claim', claim);
    await commit(() => dispatch(accountReceived(account)));
  };
}

/** Sends the draft, and clears it once the server has it. Anybody may do this. */
export function sendFeedback(): AppThunk {
  return async (dispatch, getState, {http, services: {random}}) => {
    const {id = random.createUuid(), category, message} = getState().feedback;
    dispatch(feedbackSubmitted(id));
    const feedback: Schemas['Feedback'] = {id, category, message: cleanNote(message)};
    await http.post('/feedback', feedback);
    dispatch(feedbackSent());
  };
}

export function signOutDevice(deviceId: string): AppThunk {
  return async (_, getState, {http}) => {
    requirePermission(getState(), 'isOwner');
    await http.delete(`/devices/${deviceId}`);
  };
}

/** Screens call the runtime's `deleteAccount`, which also syncs and erases this phone's copy. */
export function requestAccountDeletion(storeName: string): AppThunk {
  return async (_, getState, {http}) => {
    requirePermission(getState(), 'isOwner');
    await http.post('/account/deletion', {storeName} satisfies Schemas['AccountDeletion']);
  };
}
