import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildDevServer, dropDatabase, startDevServer} from '../../dev/scripts/devServer';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres';

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/awning_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Starts the real server and the built preview, on free ports and with a database of their own. */
export default async function setUpServers() {
  const {build, preview} = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'awning-preview-'));
  const viteConfig = {configFile: 'vite.config.ts', logLevel: 'error', build: {outDir}} as const;
  await build(viteConfig);

  buildDevServer();
  const databaseUrl = createDatabaseUrl();
  const server = await startDevServer({
    DATABASE_URL: databaseUrl,
    DATABASE_MAX_CONNECTIONS: '4',
    LISTEN_ADDRESS: '127.0.0.1:0',
    REDIS_URL: '',
  });
  process.env.AWNING_PROXY_TARGET = server.url;
  process.env.AWNING_DATABASE_URL = databaseUrl;

  // The proxy logs an error for each socket that a closing page cuts.
  const previewServer = await preview({...viteConfig, logLevel: 'silent', preview: {port: 0}});
  process.env.AWNING_PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return async function tearDownServers() {
    await server.stop();
    await previewServer.close();
    dropDatabase(databaseUrl);
    rmSync(outDir, {recursive: true});
  };
}
