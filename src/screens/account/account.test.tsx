import {screen, waitFor} from '@testing-library/react-native';

import {FakeFailure} from '../../../dev/fakeServer/types';
import {addProduct} from '../../../dev/testing/actions';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {selectWaitingRowCount} from '../../features/outbox/selectors';
import {syncNow} from '../../features/sync/thunks';
import {getAccountDatabaseName} from '../../storage/keys';

test.each(['Referral', 'Feedback', 'Devices', 'AccountDeletion'])(
  '%s says when the phone is offline',
  async route => {
    const app = await startTestApp();
    await app.setConnected(false);

    await app.render(route);

    expect(await screen.findByText("You're offline")).toBeVisible();
  },
);

test('Devices offers Retry after a server error', async () => {
  const app = await startTestApp();
  await app.render('Devices');
  await screen.findByText('Something went wrong');
  const time = '2027-01-10T03:00:00Z';
  const device = {id: 'other', name: 'Redmi 9A', letter: 'B', signedInAt: time, lastSeenAt: time};
  app.server.routes['GET /devices'] = () => ({status: 200, body: [device]});

  await press('Retry');

  expect(await screen.findByText('Redmi 9A (B)')).toBeVisible();
});

describe('account deletion', () => {
  let app;
  let storedEntries;

  function refusePulls() {
    app.server.routes['GET /sync/pull'] = () => {
      throw new FakeFailure(401, 'deletion_pending');
    };
  }

  beforeEach(async () => {
    app = await startTestApp();
    storedEntries = app.services.disk.getEntries(getAccountDatabaseName(app.account.id));
    app.server.routes['POST /account/deletion'] = () => ({status: 204});
  });

  test("is disabled until the store's name is typed", async () => {
    await app.render('AccountDeletion');

    await fill('Store name', 'Test');

    expect(screen.getByRole('button', {name: 'Delete my account'})).toBeDisabled();
  });

  test("signs out and erases this phone's copy", async () => {
    await app.render('AccountDeletion');

    await fill('Store name', ' test STALL ');
    await press('Delete my account');

    expect(await screen.findByText(/^This account will be deleted/)).toBeVisible();
    await waitFor(() => expect(storedEntries.size).toBe(0));
  });

  test('syncs before it asks the server', async () => {
    let waitingRowCount;
    app.server.routes['POST /account/deletion'] = () => {
      waitingRowCount = selectWaitingRowCount(app.state);
      return {status: 204};
    };
    app.switches.delayMs = 20;
    await app.dispatch(addProduct());

    await app.runtime.deleteAccount('Test stall');

    expect(waitingRowCount).toBe(0);
  });

  test('erases the copy when a 401 arrives before the answer', async () => {
    app.server.routes['POST /account/deletion'] = async () => {
      refusePulls();
      await Promise.allSettled([app.dispatch(syncNow())]);
      await waitUntil(() => app.runtime.getSnapshot().status === 'signedOut');
      return {status: 204};
    };

    await Promise.allSettled([app.runtime.deleteAccount('Test stall')]);
    await app.runtime.stop();

    expect(storedEntries.size).toBe(0);
  });

  test('keeps everything when the phone is offline', async () => {
    await app.setConnected(false);

    await expect(app.runtime.deleteAccount('Test stall')).rejects.toThrow();

    expect(app.runtime.getSnapshot().status).toBe('signedIn');
    expect(storedEntries.size).toBeGreaterThan(0);
  });
});
