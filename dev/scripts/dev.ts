import concurrently from 'concurrently';
import {isIPv6} from 'node:net';
import {setTimeout} from 'node:timers/promises';

import {buildDevServer, startDevServer} from './devServer';

// DEV_HOST=0.0.0.0 lets a phone on the network reach the server and Metro, and lets anyone there
// read sign-in codes. The preview always stays on loopback.
const {
  DEV_HOST = '127.0.0.1',
  SERVER_PORT = '8080',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

const urlHost = isIPv6(DEV_HOST) ? `[${DEV_HOST}]` : DEV_HOST;

const POLL_INTERVAL_MS = 500;

async function waitUntilListening(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

/** Waits for Metro and the preview, whose own output would scroll the addresses away. */
async function printAddresses(serverUrl: string): Promise<void> {
  const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
  const metroUrl = toLocalUrl(`http://${urlHost}:${METRO_PORT}`);
  await Promise.all([previewUrl, `${metroUrl}/status`].map(waitUntilListening));
  console.log(`
  Preview  ${previewUrl}  (choose "Open the sample stall")
  Server   ${serverUrl}  (sign-in codes are printed here)
  Metro    ${metroUrl}  (npm run android, npm run ios)

  For a phone on this network, run: DEV_HOST=0.0.0.0 npm run dev
`);
}

function toLocalUrl(url: string): string {
  return url.replace(/0\.0\.0\.0|\[::\]/, '127.0.0.1');
}

async function runDevelopment(): Promise<void> {
  console.log('Building the server…');
  buildDevServer();
  const server = await startDevServer({LISTEN_ADDRESS: `${urlHost}:${SERVER_PORT}`}, line =>
    console.log(`[server] ${line}`),
  );
  const serverUrl = toLocalUrl(server.url);

  const {result} = concurrently(
    [
      {
        name: 'preview',
        command: `vite --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
        env: {AWNING_PROXY_TARGET: serverUrl, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true'},
      },
      {
        name: 'metro',
        command: `react-native start --host ${DEV_HOST} --port ${METRO_PORT} --no-interactive`,
      },
    ],
    {killOthersOn: ['failure', 'success']},
  );
  void printAddresses(serverUrl);
  try {
    await result;
  } catch {
    process.exitCode = 1;
  } finally {
    await server.stop();
  }
}

runDevelopment().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'ENOENT' ? 'Go was not found on PATH.' : error.message);
  process.exitCode = 1;
});
