import {getNextUpdatedAt} from '../../models/businessDate';
import {hashPin, requirePin} from '../../models/pin';
import type {Language, Schemas} from '../../models/types';
import {appendOutboxRows} from '../outbox/outboxRows';
import {storeChanges} from '../records/storeChanges';
import {requireRecord} from '../records/userAction';
import type {AppThunk} from '../types';
import {employeeSwitched} from './employeeSwitchSlice';
import {selectOwner} from './selectors';

/** Mails a code to the account's address. Anybody may ask for it. */
export function requestPinResetCode(language: Language): AppThunk {
  return async (_, __, {http}) => {
    await http.post('/auth/pin-reset', {language} satisfies Schemas['PinResetRequest']);
  };
}

/** Sets the owner's PIN and switches to the owner. The emailed `code` stands in for a permission. */
export function resetOwnerPin(code: string, pin: string): AppThunk {
  return async (dispatch, getState, {http, commit, services: {clock, random}}) => {
    const pinHash = hashPin(requirePin(pin), random.createUuid());
    const {status} = await http.post('/auth/pin-reset', {
      code,
    } satisfies Schemas['PinResetRequest']);
    if (status !== 204) {
      throw new Error(`expected status 204 for an accepted code, got ${status}`);
    }
    await commit(async batch => {
      const previous = requireRecord(getState().employees.byId, selectOwner(getState())?.id ?? '');
      const updatedAt = getNextUpdatedAt(clock.getTimeMs(), previous.updatedAt);
      const owner = {...previous, pinHash, updatedAt};
      await storeChanges(batch, dispatch, {employees: [owner]});
      dispatch(appendOutboxRows(batch, [{saveEmployee: owner}]));
      dispatch(employeeSwitched(owner.id));
    });
  };
}
