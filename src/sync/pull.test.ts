import {addProduct, sellProduct} from '../../dev/testing/actions';
import {TEST_TIME_MS} from '../../dev/testing/offlineDevice';
import {ScriptedServer} from '../../dev/testing/scriptedServer';
import {waitUntil} from '../../dev/testing/waitUntil';
import {addProductToCart} from '../features/cart/thunks';
import {syncNow} from '../features/sync/thunks';
import {getAccountDatabaseName} from '../storage/keys';
import {MS_PER_DAY} from '../utils/time';

let server;
let device;
let teaId;

beforeEach(async () => {
  server = new ScriptedServer();
  device = await server.startDevice();
  teaId = await device.dispatch(addProduct({stock: 10}));
  await device.reconnect();
});

afterEach(() => device.runtime.stop());

function listKeys(prefix) {
  const entries = device.services.disk.getEntries(getAccountDatabaseName(device.account.id));
  return [...entries.keys()].filter(key => key.startsWith(prefix));
}

function answerNextPullAfter(thunk) {
  server.getChanges = async () => {
    server.getChanges = () => ({});
    await device.dispatch(thunk);
    return {stockLevels: [{id: teaId, quantityThousandths: 50_000}]};
  };
}

async function syncDaysLater(dayCount) {
  server.timeMs = device.services.clock.timeMs = TEST_TIME_MS + dayCount * MS_PER_DAY;
  await device.reconnect();
}

test('drops a page when a sale was made while it was on its way', async () => {
  answerNextPullAfter(sellProduct(teaId));

  await device.reconnect();

  expect(device.state.stock.levels[teaId]).toBe(9000);
});

test('drops a prefetched page when a sale was made while it was on its way', async () => {
  const {revision, windowStartDate} = device.state.pull;
  const firstPage = {
    changes: {},
    revision: revision + 1,
    hasMore: true,
    windowStartDate,
    serverTime: new Date(TEST_TIME_MS).toISOString(),
    account: device.state.session.account,
  };
  server.intercept = ({params}) =>
    params?.since === revision ? {status: 200, data: firstPage} : undefined;
  answerNextPullAfter(sellProduct(teaId));

  await device.reconnect();

  expect(device.state.stock.levels[teaId]).toBe(9000);
});

test('stores a page when only the cart changed while it was on its way', async () => {
  answerNextPullAfter(addProductToCart(teaId));

  await device.reconnect();

  expect(device.state.stock.levels[teaId]).toBe(50_000);
});

test('keeps the cursor when storing the page fails', async () => {
  const {revision} = device.state.pull;
  device.services.disk.failNext('setMany');

  await device.reconnect();

  expect(device.state.pull.revision).toBe(revision);
});

test.each([
  ['every 15 s while the socket is down', () => device.services.clock.advance(15_000)],
  ['on returning to the foreground', () => device.services.enterForeground()],
])('pulls %s', async (_, trigger) => {
  const {revision} = device.state.pull;

  trigger();

  await waitUntil(() => !device.state.connection.isSyncing);
  expect(device.state.pull.revision).toBeGreaterThan(revision);
});

describe('with a synced sale', () => {
  beforeEach(async () => {
    await device.dispatch(sellProduct(teaId));
    await device.reconnect();
  });

  test('keeps its day for 35 days', async () => {
    await syncDaysLater(35);

    expect(listKeys('sale/')).toHaveLength(1);
  });

  test('removes every key of its day after 35 days', async () => {
    await syncDaysLater(36);

    expect([...listKeys('sale/'), ...listKeys('day/')]).toEqual([]);
  });

  test("keeps its day when only the phone's clock jumps ahead", async () => {
    device.services.clock.timeMs += 400 * MS_PER_DAY;

    await device.reconnect();

    expect(listKeys('sale/')).toHaveLength(1);
  });

  test('keeps its Outbox row for 7 days', async () => {
    await syncDaysLater(7);

    expect(listKeys('outbox/')).toHaveLength(2);
  });

  test('removes its Outbox row after 7 days', async () => {
    await syncDaysLater(8);

    expect(listKeys('outbox/')).toEqual([]);
  });
});

test('keeps the day of a rejected sale beyond the window', async () => {
  server.answerRow = () => ({status: 'rejected', code: 'invalid_row'});
  await device.dispatch(sellProduct(teaId));

  await syncDaysLater(100);

  expect(listKeys('sale/')).toHaveLength(1);
});

test('renews a token that is more than a day old', async () => {
  const createToken = dayCount =>
    `header.${btoa(JSON.stringify({exp: (TEST_TIME_MS + dayCount * MS_PER_DAY) / 1000}))}.signature`;
  await device.account.startSession({...device.state.session, token: createToken(28)});
  server.intercept = ({url}) =>
    url === '/auth/renew' ? {status: 200, data: {token: createToken(30)}} : undefined;

  await device.reconnect();

  expect(device.state.session.token).toBe(createToken(30));
});

test('succeeds when asked during a run whose request then fails', async () => {
  let laterSync;
  server.getChanges = () => {
    server.getChanges = () => ({});
    laterSync = device.dispatch(syncNow());
    throw new Error('the connection was lost');
  };

  await device.reconnect();

  await expect(laterSync).resolves.toBeUndefined();
});
