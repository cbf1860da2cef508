import {text} from 'node:stream/consumers';
import type {Connect, Plugin} from 'vite';

import {systemClock} from '../../src/services/systemClock';
import {createFakeServer} from './createFakeServer';

function createMiddleware(): Connect.SimpleHandleFunction {
  const server = createFakeServer(systemClock);
  return async (request, response) => {
    const url = new URL(request.url ?? '', 'http://localhost');
    const body = await text(request)
      .then(JSON.parse)
      .catch(() => undefined);
    const result = await server.handleRequest({
      method: request.method ?? 'GET',
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      authorization: request.headers.authorization,
      body,
    });
    response.writeHead(result.status, {'Content-Type': 'application/json'});
    response.end(JSON.stringify(result.body));
  };
}

/** Serves the fake server under `/fake`. Its data lasts until the preview is restarted. */
export function createFakeServerPlugin(): Plugin {
  function mountServer({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use('/fake', createMiddleware());
  }
  return {name: 'fake-server', configureServer: mountServer, configurePreviewServer: mountServer};
}
