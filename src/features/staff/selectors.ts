import {createSelector} from '@reduxjs/toolkit';
import {ActionError} from '../../models/actionError';
import {MAX_FREE_EMPLOYEE_COUNT} from '../../models/limits';
import {listEmployeePermissions, type Permission} from '../../models/permissions';
import {MAX_PIN_ATTEMPT_COUNT, PIN_LOCK_MS} from '../../models/pin';
import {sortByName} from '../../models/text';
import type {Employee} from '../../models/types';
import {selectIsPro} from '../session/selectors';
import type {RootState} from '../types';

export const selectEmployeesById = (state: RootState) => state.employees.byId;
export const selectPositionsById = (state: RootState) => state.positions.byId;

/** The owner comes first, then the others by name. */
export const selectEmployees = createSelector([selectEmployeesById], employeesById =>
  sortByName(Object.values(employeesById)).sort((a, b) => Number(b.isOwner) - Number(a.isOwner)),
);

export const selectActiveEmployees = createSelector([selectEmployees], employees =>
  employees.filter(employee => employee.isActive),
);

/** Leaves out the owner, who does not count toward the free limit. */
export function selectActiveStaffCount(state: RootState): number {
  return selectActiveEmployees(state).filter(employee => !employee.isOwner).length;
}

export function selectIsAtEmployeeLimit(state: RootState, timeMs: number): boolean {
  return selectActiveStaffCount(state) >= MAX_FREE_EMPLOYEE_COUNT && !selectIsPro(state, timeMs);
}

export function selectIsPositionInUse(state: RootState, positionId: string): boolean {
  return selectActiveEmployees(state).some(employee => employee.positionId === positionId);
}

export const selectPositions = createSelector([selectPositionsById], positionsById =>
  sortByName(Object.values(positionsById)),
);

export function selectOwner(state: RootState): Employee | undefined {
  return selectEmployees(state).find(employee => employee.isOwner);
}

export function selectActingEmployee(state: RootState): Employee | undefined {
  const {employeeId, isSwitchedOut} = state.employeeSwitch;
  if (isSwitchedOut) {
    return undefined;
  }
  return employeeId ? selectEmployeesById(state)[employeeId] : selectOwner(state);
}

export const selectPermissions = createSelector(
  [selectActingEmployee, selectPositionsById],
  (employee, positionsById) => (employee ? listEmployeePermissions(employee, positionsById) : []),
);

export function selectHasPermission(state: RootState, permission: Permission): boolean {
  return selectPermissions(state).includes(permission);
}

/** Returns the acting employee, or throws if they lack `permission`. */
export function requirePermission(state: RootState, permission: Permission): Employee {
  const employee = selectActingEmployee(state);
  if (!employee || !selectHasPermission(state, permission)) {
    throw new ActionError('notPermitted', `employee ${employee?.id} lacks ${permission}`);
  }
  return employee;
}

/** A clock that was set back to before the lock ends it, so that nobody is locked out for hours. */
export function selectPinLockRemainingMs(state: RootState, timeMs: number): number {
  const elapsedMs = timeMs - (state.employeeSwitch.lockedAtMs ?? Infinity);
  return elapsedMs < 0 ? 0 : Math.max(0, PIN_LOCK_MS - elapsedMs);
}

export function selectRemainingPinAttemptCount(state: RootState): number {
  return MAX_PIN_ATTEMPT_COUNT - state.employeeSwitch.failedEmployeeIds.length;
}
