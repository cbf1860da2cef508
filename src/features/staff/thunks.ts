import {ActionError} from '../../models/actionError';
import {listEmployeePermissions, listPositionPermissions} from '../../models/permissions';
import type {Permission} from '../../models/permissions';
import {hashPin, isPinCorrect, requirePin} from '../../models/pin';
import {requireName} from '../../models/text';
import type {Employee, Position} from '../../models/types';
import {createUserAction, requireRecord} from '../records/userAction';
import type {AppThunk, RootState} from '../types';
import {employeeSwitched, pinAttemptFailed} from './employeeSwitchSlice';
import {
  requirePermission,
  selectIsAtEmployeeLimit,
  selectIsPositionInUse,
  selectOwner,
  selectPinLockRemainingMs,
} from './selectors';

/** Nobody may grant, or take control of, more than they hold themselves. */
function requirePermissions(state: RootState, permissions: Permission[]): void {
  permissions.forEach(permission => requirePermission(state, permission));
}

export function savePosition(draft: Omit<Position, 'updatedAt' | 'deletedAt'>): AppThunk {
  return createUserAction('canManageEmployees', ({state, getUpdatedAt, submit}) => {
    const previous = state.positions.byId[draft.id];
    requirePermissions(state, [previous, draft].flatMap(listPositionPermissions));
    const position = {...draft, name: requireName(draft.name), updatedAt: getUpdatedAt(previous)};
    return submit([{savePosition: position}], {positions: [position]});
  });
}

export function deletePosition(positionId: string): AppThunk {
  return createUserAction('canManageEmployees', ({state, stamp, getUpdatedAt, submit}) => {
    const previous = requireRecord(state.positions.byId, positionId);
    requirePermissions(state, listPositionPermissions(previous));
    if (selectIsPositionInUse(state, positionId)) {
      throw new ActionError('positionInUse', `position ${positionId} has an active employee`);
    }
    const position = {...previous, updatedAt: getUpdatedAt(previous), deletedAt: stamp.at};
    return submit([{savePosition: position}], {positions: [position]});
  });
}

export interface EmployeeDraft extends Pick<Employee, 'id' | 'name' | 'positionId' | 'isActive'> {
  /** Required for a new employee. Omit it to keep the current PIN. */
  pin?: string;
}

function assertCanActivateEmployee(state: RootState, timeMs: number): void {
  if (!selectOwner(state)?.pinHash) {
    throw new ActionError('ownerPinRequired', 'the owner has no PIN');
  }
  if (selectIsAtEmployeeLimit(state, timeMs)) {
    throw new ActionError('employeeLimit', 'the store has the most active employees without PRO');
  }
}

export function saveEmployee({pin, ...draft}: EmployeeDraft): AppThunk {
  return createUserAction('canManageEmployees', context => {
    const {state, stamp} = context;
    const previous = state.employees.byId[draft.id];
    const isOwner = previous?.isOwner ?? false;
    const employee: Employee = {
      id: draft.id,
      name: requireName(draft.name),
      positionId: isOwner ? undefined : draft.positionId,
      pinHash:
        previous && pin === undefined
          ? previous.pinHash
          : hashPin(requirePin(pin), context.createId()),
      isOwner,
      isActive: isOwner || draft.isActive,
      updatedAt: context.getUpdatedAt(previous),
    };
    requirePermissions(state, listEmployeePermissions(previous ?? employee, state.positions.byId));
    requirePermissions(state, listEmployeePermissions(employee, state.positions.byId));
    if (employee.isActive && !isOwner) {
      requireRecord(state.positions.byId, employee.positionId ?? '');
    }
    if (employee.isActive && !previous?.isActive) {
      assertCanActivateEmployee(state, Date.parse(stamp.at));
    }
    return context.submit([{saveEmployee: employee}], {employees: [employee]});
  });
}

export type SwitchResult = 'switched' | 'wrongPin' | 'locked';

/** A wrong attempt is stored before it is reported, so that restarting the app cannot undo it. */
export function switchEmployee(employeeId: string, pin: string): AppThunk<SwitchResult> {
  return (dispatch, getState, {commit, services: {clock}}) =>
    commit(() => {
      const {isActive, pinHash} = requireRecord(getState().employees.byId, employeeId);
      if (selectPinLockRemainingMs(getState(), clock.getTimeMs()) > 0) {
        return 'locked';
      }
      if (isActive && pinHash && isPinCorrect(pin, pinHash)) {
        dispatch(employeeSwitched(employeeId));
        return 'switched';
      }
      dispatch(pinAttemptFailed({employeeId, timeMs: clock.getTimeMs()}));
      return 'wrongPin';
    });
}
