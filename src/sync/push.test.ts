import {randomUUID} from 'node:crypto';
import {addProduct, sellProduct} from '../../dev/testing/actions';
import {createErrorResponse, ScriptedServer} from '../../dev/testing/scriptedServer';
import {waitUntil} from '../../dev/testing/waitUntil';
import {setProductSoldOut} from '../features/catalog/productThunks';
import {saveCategories} from '../features/catalog/categoryThunks';
import {discardRejectedRows, retryRejectedRows} from '../features/outbox/rejectionThunks';
import {selectRejections, selectWaitingRowCount} from '../features/outbox/selectors';
import {createRange} from '../utils/collections';
import {getRetryDelayMs} from './backoff';

let server;
let device;

beforeEach(async () => {
  server = new ScriptedServer();
  device = await server.startDevice();
});

afterEach(() => device.runtime.stop());

const REJECTED = {status: 'rejected', code: 'invalid_row'};

function queueRows(rowCount) {
  const drafts = createRange(0, rowCount).map(index => ({id: randomUUID(), name: `Row ${index}`}));
  return device.dispatch(saveCategories(drafts));
}

const listBatchSizes = () => server.listPushes().map(rows => rows.length);

test('starts with 100 rows and doubles the batch up to 500', async () => {
  await queueRows(1300);
  device.services.network.isConnected = true;

  await device.restart();
  await device.reconnect();

  expect(listBatchSizes()).toEqual([100, 200, 400, 500, 100]);
});

test('starts again with 100 rows when the network returns', async () => {
  for (let attempt = 0; attempt < 3; attempt++) {
    await queueRows(100);
    await waitUntil(() => !device.state.connection.isSyncing);
  }

  await device.reconnect();

  expect(listBatchSizes()).toEqual([100, 200]);
});

test('halves the batch after a failure', async () => {
  await queueRows(100);
  server.intercept = () => createErrorResponse(503, 'unavailable');
  device.services.network.isConnected = true;

  await device.restart();
  await device.reconnect();

  expect(listBatchSizes()).toEqual([100, 50]);
});

test.each([
  ['a 408', createErrorResponse(408, 'invalid_request')],
  ['a 429', createErrorResponse(429, 'rate_limited')],
  ['a 503', createErrorResponse(503, 'unavailable')],
  ["a proxy's 403", {status: 403, data: 'Forbidden'}],
  ["a proxy's 401", {status: 401, data: 'Log in'}],
  ["a captive portal's page", {status: 200, data: '<html>', contentType: 'text/html'}],
  ['a 200 without results', {status: 200, data: {}}],
])('keeps the row waiting after %s, however often', async (_, response) => {
  await queueRows(1);
  server.intercept = () => response;

  for (let attempt = 0; attempt < 8; attempt++) {
    await device.reconnect();
  }

  expect(selectWaitingRowCount(device.state)).toBe(1);
  expect(device.state.outbox.tries).toBeGreaterThanOrEqual(8);
});

test('retries by itself once the delay has passed', async () => {
  await queueRows(1);
  server.intercept = () => createErrorResponse(503, 'unavailable');
  await device.reconnect();
  server.intercept = () => undefined;

  device.services.clock.advance(60_000);

  await waitUntil(() => !device.state.connection.isSyncing);
  expect(selectWaitingRowCount(device.state)).toBe(0);
});

test('doubles the retry delay from 1 s to 60 s', () => {
  const delaysMs = [1, 2, 3, 7, 2000].map(count => getRetryDelayMs(count, {getFraction: () => 0}));

  expect(delaysMs).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test.each([
  ['a 400', createErrorResponse(400, 'invalid_request')],
  ['a recurring 500', createErrorResponse(500, 'internal')],
])('rejects only the row that causes %s', async (_, response) => {
  await queueRows(4);
  server.intercept = ({data}) => (data?.includes('Row 2') ? response : undefined);

  for (let attempt = 0; attempt < 12; attempt++) {
    await device.reconnect();
  }

  expect(selectRejections(device.state)).toMatchObject([{sequence: 2}]);
  expect(selectWaitingRowCount(device.state)).toBe(0);
});

describe('after the server rejects a product', () => {
  let teaId;

  beforeEach(async () => {
    teaId = await device.dispatch(addProduct({stock: 5}));
    // The product's second row falls in the batch that is read while its first row is sent.
    await queueRows(100);
    await device.dispatch(sellProduct(teaId));
    await device.dispatch(setProductSoldOut(teaId, true));
    server.answerRow = ({action}) => (action.saveProduct ? REJECTED : {status: 'applied'});
    await device.reconnect();
    server.answerRow = () => ({status: 'applied'});
  });

  test('holds back its later rows, and pushes the unrelated ones', () => {
    expect(selectRejections(device.state)).toMatchObject([
      {recordId: teaId, code: 'invalid_row'},
      {recordId: teaId, code: 'depends_on_rejected'},
    ]);
    expect(selectWaitingRowCount(device.state)).toBe(0);
  });

  test('Retry pushes its rows again in their original order', async () => {
    await device.dispatch(retryRejectedRows([teaId]));
    await device.reconnect();

    const retriedRows = server.listPushes().at(-1);
    expect(retriedRows.map(row => row.action.saveProduct.product.isSoldOut)).toEqual([false, true]);
    expect(selectRejections(device.state)).toEqual([]);
  });

  test('Discard removes what the server does not have', async () => {
    await device.dispatch(discardRejectedRows([teaId]));
    await device.reconnect();

    expect(device.state.products.byId).toEqual({});
    expect(device.state.stock.levels).toEqual({});
  });
});
