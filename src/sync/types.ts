import type {AppDispatch, RootState, ThunkExtra} from '../features/types';

export interface SyncContext extends Omit<ThunkExtra, 'syncNow'> {
  dispatch: AppDispatch;
  getState(): RootState;
}
