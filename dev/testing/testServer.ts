import axios from 'axios';
import {randomBytes} from 'node:crypto';
import pg from 'pg';
import WebSocket from 'ws';
import {buildDevServer, dropDatabase, startDevServer} from '../scripts/devServer';
import type {Transport} from '../standIns/networkSwitch';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

export const TEST_JWT_SECRET = 'awning-test-secret-01234567890123456789';

function createDatabaseUrl(): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = `/awning_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

async function runQuery<Row>(databaseUrl: string, sql: string, values?: unknown[]): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Jest resolves axios to a build without Node's own adapter, which is the faster of the two. */
function createTransport(serverUrl: string): Transport {
  return {
    serverUrl,
    httpAdapter: axios.getAdapter(['http', 'fetch']),
    openSocket({url, protocols, onMessage, onClose}) {
      const socket = new WebSocket(url, protocols);
      socket.on('message', data => onMessage(String(data)));
      socket.on('close', onClose);
      // `close` follows every error.
      socket.on('error', () => {});
      return () => {
        socket.removeAllListeners('message').removeAllListeners('close').close();
      };
    },
  };
}

/** Starts the real Go server on a free loopback port, with a database of its own. */
export async function startTestServer(environment: Record<string, string> = {}) {
  buildDevServer();
  let databaseUrl = createDatabaseUrl();
  const databaseUrls = [databaseUrl];
  const start = (listenAddress: string) =>
    startDevServer({
      DATABASE_URL: databaseUrl,
      DATABASE_MAX_CONNECTIONS: '4',
      JWT_SECRET: TEST_JWT_SECRET,
      LISTEN_ADDRESS: listenAddress,
      REDIS_URL: '',
      ...environment,
    });
  let serverProcess = await start('127.0.0.1:0');
  const {url} = serverProcess;

  async function restart(whileStopped?: () => Promise<unknown>): Promise<void> {
    await serverProcess.stop();
    await whileStopped?.();
    serverProcess = await start(new URL(url).host);
  }

  return {
    url,
    transport: createTransport(url),
    restart,
    getProcessId: () => serverProcess.processId,
    query: <Row>(sql: string, values?: unknown[]) => runQuery<Row>(databaseUrl, sql, values),

    /** Returns the code in the latest mail to `email`. */
    async readCode(email: string): Promise<string> {
      const response = await fetch(`${url}/dev/mail?email=${encodeURIComponent(email)}`);
      return (await response.json()).code;
    },

    /** Copies the database, and returns a function that moves the server onto that copy. */
    async createBackup(): Promise<() => Promise<void>> {
      const backupUrl = createDatabaseUrl();
      const [source, target] = [databaseUrl, backupUrl].map(text =>
        new URL(text).pathname.slice(1),
      );
      await restart(() =>
        runQuery(ADMIN_DATABASE_URL, `CREATE DATABASE ${target} TEMPLATE ${source}`),
      );
      databaseUrls.push(backupUrl);
      return () => restart(async () => (databaseUrl = backupUrl));
    },

    async stop(): Promise<void> {
      await serverProcess.stop();
      databaseUrls.forEach(dropDatabase);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
