import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import type {Schemas} from '../models/types';
import {ApiError} from '../services/api/apiError';
import type {KeyValueDatabase} from '../services/types';
import {RecordBatch} from '../storage/recordBatch';

export interface QueryError {
  /** `unreachable` means that our server did not answer, and `storageFailed` that a read failed. */
  code: Schemas['ErrorCode'] | 'unreachable' | 'storageFailed';
  message: string;
}

/** The part of `ThunkExtra` that queries use. Naming that type here would make `RootState` circular. */
interface QueryExtra {
  http: {request(config: AxiosRequestConfig): Promise<{data: unknown}>};
  database: KeyValueDatabase;
}

export function toQueryError(error: unknown): QueryError {
  const code = error instanceof ApiError ? (error.code ?? 'unreachable') : 'storageFailed';
  return {code, message: String(error)};
}

/** An endpoint's `query` returns an HTTP request, or a function that reads the phone's records. */
type Query = AxiosRequestConfig | ((batch: RecordBatch) => Promise<unknown>);

const runQuery: BaseQueryFn<Query, unknown, QueryError> = async (query, {extra}) => {
  const {http, database} = extra as QueryExtra;
  try {
    if (typeof query === 'function') {
      return {data: await query(new RecordBatch(database))};
    }
    return {data: (await http.request(query)).data};
  } catch (error) {
    return {error: toQueryError(error)};
  }
};

/** Each area injects its endpoints. `Records` is invalidated by every commit that writes records. */
export const api = createApi({
  baseQuery: runQuery,
  tagTypes: ['Records'],
  endpoints: () => ({}),
});
