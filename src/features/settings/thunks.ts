import {ActionError} from '../../models/actionError';
import {MAX_STORE_NAME_LENGTH} from '../../models/limits';
import {getCurrencyExponent} from '../../models/money';
import {CASHIER_PERMISSIONS, MANAGER_PERMISSIONS} from '../../models/permissions';
import {requireName, toOptionalNote} from '../../models/text';
import type {Account, Schemas, Store} from '../../models/types';
import {createUserAction} from '../records/userAction';
import {accountReceived} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {selectIsCurrencyLocked, selectStore} from './selectors';

export interface StoreSetupInput {
  name: string;
  ownerName: string;
  receiptFooter: string;
  currency: string;
  cashierPositionName: string;
  managerPositionName: string;
}

function validateStore(store: Store): Store {
  return {
    ...store,
    name: requireName(store.name, MAX_STORE_NAME_LENGTH),
    receiptFooter: toOptionalNote(store.receiptFooter) ?? '',
  };
}

/** Creates the store on the server. The first pull then brings it, as on any other device. */
export function setUpStore(input: StoreSetupInput): AppThunk {
  return async (dispatch, _, {http, commit, services: {clock, random, device}}) => {
    const updatedAt = new Date(clock.getTimeMs()).toISOString();
    const createRecord = (name: string) => ({
      id: random.createUuid(),
      name: requireName(name),
      updatedAt,
    });
    const setup: Schemas['StoreSetup'] = {
      store: validateStore({
        name: input.name,
        receiptFooter: input.receiptFooter,
        currency: input.currency,
        currencyExponent: getCurrencyExponent(input.currency),
        locale: device.getLocale(),
        dayStartHour: 0,
        tracksPreparation: false,
        updatedAt,
      }),
      owner: {...createRecord(input.ownerName), isOwner: true, isActive: true},
      positions: [
        {...createRecord(input.cashierPositionName), ...CASHIER_PERMISSIONS},
        {...createRecord(input.managerPositionName), ...MANAGER_PERMISSIONS},
      ],
    };
    const {data: account} = await http.post<Account>('/store', setup);
    await commit(() => dispatch(accountReceived(account)));
  };
}

export type StoreUpdate = Partial<Omit<Store, 'currencyExponent' | 'locale' | 'updatedAt'>>;

export function updateStore(update: StoreUpdate): AppThunk {
  return createUserAction('isOwner', ({state, getUpdatedAt, submit}) => {
    const previous = selectStore(state);
    const store = validateStore({...previous, ...update, updatedAt: getUpdatedAt(previous)});
    if (store.currency !== previous.currency) {
      if (selectIsCurrencyLocked(state)) {
        throw new ActionError('currencyLocked', `currency is locked to ${previous.currency}`);
      }
      store.currencyExponent = getCurrencyExponent(store.currency);
    }
    return submit([{saveStore: store}], {store});
  });
}
