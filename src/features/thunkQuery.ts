import {toQueryError, type QueryError} from './api';
import type {AppDispatch, AppThunk} from './types';

/** The `queryFn` of an endpoint that needs the Redux state, or both the phone and the server. */
export async function runThunkQuery<Data>(
  thunk: AppThunk<Data>,
  dispatch: AppDispatch,
): Promise<{data: Data} | {error: QueryError}> {
  try {
    return {data: await dispatch(thunk)};
  } catch (error) {
    return {error: toQueryError(error)};
  }
}
