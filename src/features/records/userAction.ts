import {ActionError} from '../../models/actionError';
import {createDayStamp, getNextUpdatedAt, type DayStamp} from '../../models/businessDate';
import type {Permission} from '../../models/permissions';
import type {Action, Changes} from '../../models/types';
import type {RecordBatch} from '../../storage/recordBatch';
import {appendOutboxRows} from '../outbox/outboxRows';
import {selectStore} from '../settings/selectors';
import {requirePermission} from '../staff/selectors';
import {recordsMarkedStale} from '../sync/pullSlice';
import type {AppDispatch, AppThunk, RootState} from '../types';
import {storeChanges} from './storeChanges';

export interface UserActionContext {
  /** The state when the action began. No other commit runs until it ends. */
  state: RootState;
  dispatch: AppDispatch;
  batch: RecordBatch;
  /** Who acts, and when. */
  stamp: DayStamp & {employeeId: string};
  createId(): string;
  getUpdatedAt(previous: {updatedAt: string} | undefined): string;
  /** Queues `actions` for the server, and applies `changes`, their expected effect, on the phone. */
  submit(actions: Action[], changes: Changes): Promise<void>;
}

/**
 * Returns a thunk that checks `permission`, runs `work` in a commit, and resolves once its effects
 * are stored. It rejects with an `ActionError` when nothing was changed.
 */
export function createUserAction<Result>(
  permission: Permission,
  work: (context: UserActionContext) => Result | Promise<Result>,
): AppThunk<Result> {
  return (dispatch, getState, {commit, services: {clock, random}}) =>
    commit(batch => {
      const state = getState();
      const employee = requirePermission(state, permission);
      const timeMs = clock.getTimeMs();
      const {dayStartHour} = selectStore(state);
      const dayStamp = createDayStamp(timeMs, clock.getUtcOffsetMinutes(), dayStartHour);
      return work({
        state,
        dispatch,
        batch,
        stamp: {...dayStamp, employeeId: employee.id},
        createId: () => random.createUuid(),
        getUpdatedAt: previous => getNextUpdatedAt(timeMs, previous?.updatedAt),
        async submit(actions, changes) {
          await storeChanges(batch, dispatch, changes);
          dispatch(appendOutboxRows(batch, actions));
          if (changes.deletionLogs) {
            // Another phone's deletion may win, under a date that this phone's pulls leave out.
            dispatch(recordsMarkedStale(changes.deletionLogs.map(log => log.id)));
          }
        },
      });
    });
}

/** Returns the record with `id`, or throws when it is gone, as after another phone's deletion. */
export function requireRecord<Item>(recordsById: Record<string, Item>, id: string): Item {
  const record = recordsById[id];
  if (!record) {
    throw new ActionError('notFound', `no record has id ${id}`);
  }
  return record;
}
