import {AxiosError, type AxiosAdapter} from 'axios';

import type {FakeServer} from './createFakeServer';

/** Returns a copy that has only what JSON can carry. A file's bytes pass as they are. */
function copyBody(body: unknown): unknown {
  return body === undefined || body instanceof ArrayBuffer ? body : JSON.stringify(body);
}

/** Sends axios requests to `server` within the process. */
export function createFakeServerAdapter(server: FakeServer): AxiosAdapter {
  return async config => {
    const {status, body} = await server.handleRequest({
      method: config.method?.toUpperCase() ?? 'GET',
      path: config.url ?? '',
      query: config.params ?? {},
      authorization: config.headers.Authorization?.toString(),
      body: config.data && JSON.parse(config.data),
    });
    const response = {status, statusText: '', headers: {}, config, data: copyBody(body)};
    if (status >= 400) {
      throw new AxiosError(
        `status ${status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
}
