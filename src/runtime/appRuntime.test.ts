import {addProduct} from '../../dev/testing/actions';
import {createErrorResponse, ScriptedServer} from '../../dev/testing/scriptedServer';
import {waitUntil} from '../../dev/testing/waitUntil';
import {getAccountDatabaseName} from '../storage/keys';

let server;
let device;
let entries;

beforeEach(async () => {
  server = new ScriptedServer();
  device = await server.startDevice();
  entries = device.services.disk.getEntries(getAccountDatabaseName(device.account.id));
  await device.dispatch(addProduct());
  await waitUntil(() => !device.state.connection.isSyncing);
});

afterEach(() => device.runtime.stop());

const getStatus = () => device.runtime.getSnapshot().status;

async function receive401(code) {
  server.intercept = () => createErrorResponse(401, code);
  await device.reconnect();
  await waitUntil(() => getStatus() === 'signedOut');
}

function failReadsOf(keyPrefix) {
  device.services.disk.interceptor = (operation, perform, keys) => {
    if (operation === 'getMany' && keys.some(key => key.startsWith(keyPrefix))) {
      throw new Error('read failed');
    }
    return perform();
  };
}

test('writes nothing when a slice cannot be read', async () => {
  const entriesBefore = new Map(entries);
  failReadsOf('slice/products/');

  await device.restart();

  expect(getStatus()).toBe('failed');
  expect(entries).toEqual(entriesBefore);
});

test('opens the data whole when the retry can read it', async () => {
  failReadsOf('slice/products/');
  await device.restart();
  device.services.disk.interceptor = (_, perform) => perform();

  await device.runtime.start();

  expect(Object.values(device.state.products.byId)).toMatchObject([{name: 'Iced Tea'}]);
});

test('closes the account when it cannot tell whether a failed write took effect', async () => {
  failReadsOf('commitId');
  device.services.disk.failNext('setMany');

  await device.dispatch(addProduct()).catch(() => {});

  await waitUntil(() => getStatus() !== 'signedIn');
  expect(getStatus()).toBe('failed');
});

test('refuses data from a newer format version', async () => {
  entries.set('formatVersion', '99');

  await device.restart();

  expect(getStatus()).toBe('failed');
});

test.each(['unauthorized', 'deletion_pending'])('keeps the Outbox after a 401 %s', async code => {
  await receive401(code);

  expect(JSON.parse(entries.get('outbox/0')).action.saveProduct).toBeDefined();
});

test('erases the data after a 401 account_deleted', async () => {
  await receive401('account_deleted');
  await device.runtime.stop();

  expect(entries.size).toBe(0);
});

test('erases a signed-out account once the server has purged it', async () => {
  await receive401('deletion_pending');
  server.intercept = () => createErrorResponse(401, 'account_deleted');

  device.services.enterForeground();

  await waitUntil(() => !entries.has('outbox/0'));
  expect(entries.size).toBe(0);
});

test('revokes the token of an offline sign-out at the next start', async () => {
  const {deviceId} = device.state.session.account;
  await device.runtime.signOut();
  device.services.network.setConnected(true);

  await device.restart();

  await waitUntil(() => server.requests.length > 0);
  expect(server.requests[0]).toMatchObject({method: 'delete', url: `/devices/${deviceId}`});
});

test('keeps preferences across a restart', async () => {
  await device.runtime.setPreferences({language: 'id'});

  await device.restart();

  expect(device.runtime.getSnapshot().preferences).toEqual({language: 'id'});
});
