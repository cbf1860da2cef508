import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import type {CoreServices, KeyValueDatabase, PhotoFiles} from '../services/types';
import type {Commit} from '../storage/committer';
import type {RootState} from './rootReducer';

export type {RootState};

/** What a thunk can use. All of it belongs to one account. */
export interface ThunkExtra {
  services: CoreServices;
  http: AxiosInstance;
  /** For reads, through a `RecordBatch`. Every change of persisted state goes through `commit`. */
  database: KeyValueDatabase;
  commit: Commit;
  photoFiles: PhotoFiles;
  syncNow(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkExtra,
  UnknownAction
>;
