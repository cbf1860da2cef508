import {screen} from '@testing-library/react-native';

import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {press, startTestApp} from '../../../dev/testing/testApp';
import {deleteProduct} from '../../features/catalog/productThunks';
import {voidSale} from '../../features/sales/voidSale';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

function createOlderLog(title, businessDate) {
  const deletion = {
    reason: '',
    employeeId: '',
    businessDate,
    utcOffsetMinutes: 420,
    at: `${businessDate}T05:00:00Z`,
  };
  return {id: title, entity: 'product', title, amount: 1000, lines: [], deletion};
}

async function voidNewSale() {
  const sale = await app.dispatch(sellProduct(await app.dispatch(addProduct()), 2));
  await app.dispatch(voidSale({sale}, 'Spilled'));
}

test('says when nothing was deleted', async () => {
  await app.render('DeletionHistory');

  expect(await screen.findByText('Nothing was deleted')).toBeVisible();
});

test('lists a void with its time, actor and reason', async () => {
  await voidNewSale();

  await app.render('DeletionHistory');

  expect(await screen.findByText('Sale voided · 12:00 · Sri')).toBeVisible();
  expect(screen.getByText('“Spilled”')).toBeVisible();
});

test('an entry opens what was deleted', async () => {
  await voidNewSale();
  await app.render('DeletionHistory');

  await press('Order 1');

  expect(screen.getByText('2 × Rp5.000')).toBeVisible();
});

test("follows the server's cursor to the oldest entry", async () => {
  app.server.routes['GET /deletion-logs'] = ({query}) => ({
    status: 200,
    body:
      query.cursor === 'second'
        ? {deletionLogs: [createOlderLog('Bakso', '2025-03-01')]}
        : {deletionLogs: [createOlderLog('Soto', '2026-11-01')], nextCursor: 'second'},
  });
  await app.render('DeletionHistory');

  await press('Show earlier');

  expect(await screen.findByText('Bakso')).toBeVisible();
});

test("offline, it lists the phone's entries and names the days that they cover", async () => {
  await app.dispatch(deleteProduct(await app.dispatch(addProduct()), 'Out of season'));
  app.services.network.setConnected(false);

  await app.render('DeletionHistory');

  expect(await screen.findByText('“Out of season”')).toBeVisible();
  expect(await screen.findByText(/This phone can show days from 6 Dec 2026/)).toBeVisible();
});
