import type {TFunction} from 'i18next';

import type {QueryError} from '../features/api';
import {ActionError} from '../models/actionError';
import {ApiError} from '../services/api/apiError';

function isQueryError(error: unknown): error is QueryError {
  return (
    typeof error === 'object' && error !== null && !(error instanceof Error) && 'code' in error
  );
}

function getRequestErrorCode(error: unknown): QueryError['code'] | undefined {
  if (error instanceof ApiError) {
    return error.code ?? 'unreachable';
  }
  return isQueryError(error) ? error.code : undefined;
}

/** Returns true when a request or a query failed because our server did not answer. */
export function isOfflineError(error: unknown): boolean {
  return getRequestErrorCode(error) === 'unreachable';
}

/** Returns the message that the user sees for a thrown error or the error of a query. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof ActionError) {
    return t(`errors.action.${error.code}`);
  }
  const code = getRequestErrorCode(error);
  if (code === 'unreachable') {
    return t('errors.offline');
  }
  // A newer server can send a code that this version has no text for.
  return code && code !== 'storageFailed'
    ? t(`errors.api.${code}`, t('errors.unknown'))
    : t('errors.unknown');
}
