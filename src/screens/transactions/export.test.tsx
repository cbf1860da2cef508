import {act, screen, waitFor} from '@testing-library/react-native';
import {read, utils} from 'xlsx';

import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {receiveChanges} from '../../../dev/testing/offlineDevice';
import {createTestSale} from '../../../dev/testing/sales';
import {press, startTestApp} from '../../../dev/testing/testApp';
import {exportTransactions} from '../../features/export/exportTransactions';
import {syncNow} from '../../features/sync/thunks';
import {createRange, sumBy} from '../../utils/collections';

const TODAY = {from: '2027-01-10', to: '2027-01-10'};
const SERVER_ROUTE = 'GET /exports/transactions';
const SERVER_RESPONSE = {status: 200, body: Uint8Array.of(80, 75).buffer};

let app;

beforeEach(async () => {
  app = await startTestApp();
  app.server.routes[SERVER_ROUTE] = () => SERVER_RESPONSE;
});

const listSharedFiles = () => app.services.shareSheet.getState().files;

async function startExport(range) {
  await app.render('History', {range});
  await press('Export');
  await press('Export .xlsx');
}

async function readSharedRows() {
  await waitFor(() => expect(listSharedFiles()).toHaveLength(1), {timeout: 50_000});
  return utils.sheet_to_json(
    read(listSharedFiles()[0].base64, {type: 'base64'}).Sheets.Transactions,
  );
}

test('exports all 230 sales while the list has loaded only 50', async () => {
  const sales = createRange(0, 230).map(index =>
    createTestSale({businessDate: index < 50 ? '2027-01-10' : '2027-01-08'}),
  );
  await app.dispatch(receiveChanges({sales}));

  await startExport('last7Days');

  const rows = await readSharedRows();
  expect([rows.length, sumBy(rows, row => row.total)]).toEqual([230, 2_300_000]);
});

test("syncs first, so that another phone's sale is included", async () => {
  const otherApp = await startTestApp({server: app.server});
  await otherApp.dispatch(sellProduct(await otherApp.dispatch(addProduct())));
  await otherApp.dispatch(syncNow());

  await startExport('today');

  expect(await readSharedRows()).toMatchObject([{items: '1 × Iced Tea', total: 5000}]);
});

test("says You're offline without a connection, and shares nothing", async () => {
  app.services.network.setConnected(false);

  await startExport('today');

  expect(await screen.findByText(/^You're offline\. Connect/)).toBeVisible();
  expect(listSharedFiles()).toEqual([]);
});

test('offers PRO through referral for 32 days', async () => {
  await startExport({from: '2026-12-10', to: '2027-01-10'});

  expect(await screen.findByRole('button', {name: 'Get PRO with a referral'})).toBeVisible();
  expect(listSharedFiles()).toEqual([]);
});

test('31 days need no PRO', async () => {
  const result = await app.dispatch(exportTransactions({from: '2026-12-11', to: '2027-01-10'}));

  expect(result.file.fileName).toBe('transactions-2026-12-11-to-2027-01-10.xlsx');
});

test('a range with over 10,000 rows comes from the server', async () => {
  const transactions = Array(10).fill({method: 'transfer', amount: 1000});
  await app.dispatch(
    receiveChanges({sales: createRange(0, 1001).map(() => createTestSale({transactions}))}),
  );

  const result = await app.dispatch(exportTransactions(TODAY));

  expect(result.file.base64).toBe(btoa('PK'));
});

test('shows progress, and shares nothing once the sheet is closed', async () => {
  let respond;
  app.server.routes[SERVER_ROUTE] = () => new Promise(resolve => (respond = resolve));
  await startExport({from: '2026-11-01', to: '2026-11-30'});
  await screen.findByRole('progressbar', {name: 'Getting the file from the server…'});

  await press('Close');
  await act(async () => respond(SERVER_RESPONSE));

  expect(listSharedFiles()).toEqual([]);
});

test('a cashier cannot export', async () => {
  await app.dispatch(actAs('Cashier'));

  await expect(app.dispatch(exportTransactions(TODAY))).rejects.toMatchObject({
    code: 'notPermitted',
  });
});
