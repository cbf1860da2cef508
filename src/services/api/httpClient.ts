import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import type {CoreServices} from '../types';
import {ApiError, toApiError} from './apiError';

const TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  getToken?(): string | undefined;
  onUnauthorized?(error: ApiError): void;
  signal?: AbortSignal;
}

/** The API never serves a page, but a captive portal answers any request with one, and a 200. */
function refuseWebPage(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError(`${response.config.url} answered with a web page`, response.status);
  }
  return response;
}

/** Returns a client whose requests reject only with `ApiError`. */
export function createHttpClient(
  services: Pick<CoreServices, 'serverUrl' | 'httpAdapter'>,
  {getToken, onUnauthorized, signal}: HttpClientOptions = {},
): AxiosInstance {
  const client = axios.create({
    baseURL: services.serverUrl,
    adapter: services.httpAdapter,
    timeout: TIMEOUT_MS,
  });
  client.interceptors.request.use(config => {
    const token = getToken?.();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    config.signal ??= signal;
    return config;
  });
  client.interceptors.response.use(refuseWebPage, error => {
    const apiError = toApiError(error);
    if (apiError.status === 401 && apiError.code) {
      onUnauthorized?.(apiError);
    }
    throw apiError;
  });
  return client;
}
