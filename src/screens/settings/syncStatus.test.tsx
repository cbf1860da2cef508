import {screen, waitFor} from '@testing-library/react-native';

import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {press, startTestApp} from '../../../dev/testing/testApp';
import {setProductSoldOut} from '../../features/catalog/productThunks';
import {syncNow} from '../../features/sync/thunks';

async function startWithRejections(createRows) {
  const app = await startTestApp();
  const productId = await app.dispatch(addProduct());
  await app.dispatch(syncNow());
  app.switches.isRefusing = true;
  await createRows(app, productId);
  await app.dispatch(syncNow());
  app.switches.isRefusing = false;
  return app;
}

const sellOne = (app, productId) => app.dispatch(sellProduct(productId));

test('empties the queue on Sync now', async () => {
  const app = await startTestApp();
  const pushRows = app.server.routes['POST /sync/push'];
  app.server.routes['POST /sync/push'] = () => ({status: 502});
  await app.dispatch(addProduct());
  await app.render('SyncStatus');
  await screen.findByText(/^Keep selling/);
  app.server.routes['POST /sync/push'] = pushRows;

  await press('Sync now');

  expect(await screen.findByText('Your sales are backed up.')).toBeVisible();
});

test('describes a rejected sale and the reason', async () => {
  const app = await startWithRejections(sellOne);

  await app.render('SyncStatus');

  expect(await screen.findByText('Sale · Order 1 · Rp5.000')).toBeOnTheScreen();
  expect(screen.getByText('The server could not accept it.')).toBeOnTheScreen();
});

test('groups the rows of one record', async () => {
  const app = await startWithRejections(async ({dispatch}, productId) => {
    await dispatch(setProductSoldOut(productId, true));
    await dispatch(setProductSoldOut(productId, false));
  });

  await app.render('SyncStatus');

  expect(await screen.findAllByText('Product · Iced Tea')).toHaveLength(1);
  expect(screen.getByText(/1 later change waits for it/)).toBeOnTheScreen();
});

test('syncs a rejected sale on Retry', async () => {
  const app = await startWithRejections(sellOne);
  await app.render('SyncStatus');

  await press('Retry');

  expect(await screen.findByText('Your sales are backed up.')).toBeVisible();
});

test('discards only after the owner confirms', async () => {
  const app = await startWithRejections(sellOne);
  await app.render('SyncStatus');

  await press('Discard');
  expect(app.state.outbox.rejections).toHaveLength(1);
  await press('Discard for good');

  await waitFor(() => expect(app.state.outbox.rejections).toEqual([]));
});

test('offers a cashier Retry but not Discard', async () => {
  const app = await startWithRejections(sellOne);
  await app.dispatch(actAs('Cashier'));

  await app.render('SyncStatus');

  expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
});
