import concurrently from 'concurrently';
import {isIPv6} from 'node:net';

import {buildDevServer, startDevServer} from './devServer';

// DEV_HOST=0.0.0.0 lets a phone on the network reach the server and Metro, and lets anyone there
// read sign-in codes. The preview always stays on loopback.
const {
  DEV_HOST = '127.0.0.1',
  SERVER_PORT = '8080',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

async function runDevelopment(): Promise<void> {
  console.log('Building the server…');
  buildDevServer();
  const listenAddress = `${isIPv6(DEV_HOST) ? `[${DEV_HOST}]` : DEV_HOST}:${SERVER_PORT}`;
  const server = await startDevServer({LISTEN_ADDRESS: listenAddress}, line =>
    console.log(`[server] ${line}`),
  );
  const serverUrl = server.url.replace(/0\.0\.0\.0|\[::\]/, '127.0.0.1');

  console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}  (choose "Open the sample stall")
  Server   http://${listenAddress}  (sign-in codes are printed here)
  Metro    http://${DEV_HOST}:${METRO_PORT}  (npm run android, npm run ios)

  For a phone on this network, run: DEV_HOST=0.0.0.0 npm run dev
`);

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
