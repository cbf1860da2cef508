import {screen} from '@testing-library/react-native';

import {actAs, addProduct} from '../../../dev/testing/actions';
import {fill, press, selectOption, startTestApp} from '../../../dev/testing/testApp';
import {dependencies, version} from '../../../package.json';
import {selectStore} from '../../features/settings/selectors';
import {LICENSES} from './about.gen';

async function openScreen(route, thunk?) {
  const app = await startTestApp();
  if (thunk) {
    await app.dispatch(thunk);
  }
  await app.render(route);
  return app;
}

test("hides the owner's rows from a manager", async () => {
  await openScreen('Settings', actAs('Manager'));

  expect(screen.getByText('Sync status')).toBeVisible();
  expect(screen.queryAllByText(/^(Store info|Devices|Sign out|Delete account)$/)).toEqual([]);
});

test('shows the version', async () => {
  await openScreen('Settings');

  expect(screen.getByText(version)).toBeVisible();
});

test('changes the language at once', async () => {
  await openScreen('Settings');

  await press(/Language/);
  await press('Bahasa Indonesia', 'radio');

  expect(await screen.findByRole('heading', {name: 'Pengaturan'})).toBeVisible();
});

test('stores the theme', async () => {
  const app = await openScreen('Settings');

  await press(/Theme/);
  await press('Dark', 'radio');

  expect(app.runtime.getSnapshot().preferences.theme).toBe('dark');
});

test('states the unsynced count before signing out', async () => {
  const app = await openScreen('Settings');
  await app.setConnected(false);
  await app.run(addProduct());

  await press(/Sign out/);

  expect(screen.getByText(/^1 change is not synced yet/)).toBeOnTheScreen();
});

test('saves the store info', async () => {
  const app = await openScreen('StoreSettings');

  await fill('Store name', 'Kedai Kopi');
  await selectOption('Day starts at', '04:00');
  await press('Track preparation', 'switch');
  await press('Save');

  expect(selectStore(app.state)).toMatchObject({
    name: 'Kedai Kopi',
    dayStartHour: 4,
    tracksPreparation: true,
  });
});

test('disables the currency once there is a product', async () => {
  await openScreen('StoreSettings', addProduct());

  expect(screen.getByRole('button', {name: 'Currency'})).toBeDisabled();
});

test('saves a QR picture', async () => {
  const app = await openScreen('StoreSettings');
  const photo = {contentType: 'image/png', base64: 'iVBORw0KGgo='};
  app.services.photoPicker.pick = async () => ({status: 'picked', photo});

  await press(/Payment QR/);
  await press(/gallery/i);
  await press('Save');

  const photoFiles = app.services.openPhotoFiles(app.account.id);
  expect(await photoFiles.read(selectStore(app.state).qrPhotoId)).toEqual(photo);
});

test('lists a licence for every direct dependency', () => {
  expect(LICENSES.map(({name}) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test("shows the font's licence", async () => {
  await openScreen('Licenses');

  await press(/Plus Jakarta Sans/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
