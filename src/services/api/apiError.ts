import {isAxiosError} from 'axios';
import type {Schemas} from '../../models/types';

const MAX_ERROR_BYTE_COUNT = 10_000;

/**
 * A failed request. `code` is set only when our own server answered. Without it the outcome is
 * unknown: there was no response, or it came from a proxy or a captive portal.
 */
export class ApiError extends Error {
  readonly code?: Schemas['ErrorCode'];
  readonly syncEpoch?: string;

  constructor(
    message: string,
    readonly status?: number,
    body?: Schemas['Error'],
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = body?.code;
    this.syncEpoch = body?.syncEpoch;
  }
}

/** A file download receives its error body as bytes. The fields that are read are ASCII. */
function parseBinaryBody(body: ArrayBuffer): unknown {
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(body).slice(0, MAX_ERROR_BYTE_COUNT)));
  } catch {
    return undefined;
  }
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  const {code, message} = (body ?? {}) as Record<string, unknown>;
  return typeof code === 'string' && typeof message === 'string';
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    return new ApiError(String(error));
  }
  const {status, data, config} = error.response;
  const body = config.responseType === 'arraybuffer' ? parseBinaryBody(data) : data;
  return isErrorBody(body)
    ? new ApiError(body.message, status, body)
    : new ApiError(error.message, status);
}
