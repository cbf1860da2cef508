import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {startTestServer} from '../../dev/testing/testServer';

/** Starts the real server and the built preview, on free ports and with a database of their own. */
export default async function setUpServers() {
  const {build, preview} = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'awning-preview-'));
  const viteConfig = {configFile: 'vite.config.ts', logLevel: 'error', build: {outDir}} as const;
  await build(viteConfig);

  const server = await startTestServer();
  process.env.AWNING_PROXY_TARGET = server.url;

  // The proxy logs an error for each socket that a closing page cuts.
  const previewServer = await preview({...viteConfig, logLevel: 'silent', preview: {port: 0}});
  process.env.AWNING_PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return async function tearDownServers() {
    await server.stop();
    await previewServer.close();
    rmSync(outDir, {recursive: true});
  };
}
