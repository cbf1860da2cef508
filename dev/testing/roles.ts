import {selectActingEmployee} from '../../src/features/staff/selectors';
import type {AppThunk} from '../../src/features/types';
import {actAs} from './actions';
import {receiveChanges} from './offlineDevice';

export type Role = 'owner' | 'manager' | 'cashier' | 'switchedOut';

export const OWNER: Role[] = ['owner'];
export const MANAGER_AND_UP: Role[] = [...OWNER, 'manager'];
export const CASHIER_AND_UP: Role[] = [...MANAGER_AND_UP, 'cashier'];
export const ALL_ROLES: Role[] = [...CASHIER_AND_UP, 'switchedOut'];

/** Acts like a pull that brings another phone's deactivation of the acting employee. */
export function receiveDeactivation(): AppThunk {
  return (dispatch, getState) => {
    const employee = selectActingEmployee(getState());
    return dispatch(receiveChanges({employees: employee && [{...employee, isActive: false}]}));
  };
}

/** Puts a phone on which the owner is acting into `role`. */
export function assumeRole(role: Role): AppThunk {
  return async dispatch => {
    if (role !== 'owner') {
      await dispatch(actAs(role === 'manager' ? 'Manager' : 'Cashier'));
    }
    if (role === 'switchedOut') {
      await dispatch(receiveDeactivation());
    }
  };
}
