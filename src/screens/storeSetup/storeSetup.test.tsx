import {screen} from '@testing-library/react-native';

import {fill, press, selectOption, startTestApp} from '../../../dev/testing/testApp';
import {selectStore} from '../../features/settings/selectors';
import {selectOwner} from '../../features/staff/selectors';

async function openStoreSetup(options = {}) {
  const app = await startTestApp({stage: 'needsStore', ...options});
  await app.render();
  return app;
}

async function submitStore(name: string) {
  await fill('Store name', name);
  await press('Open my stall');
}

test('creates the store and its owner, and opens the store', async () => {
  const app = await openStoreSetup();

  await fill('Your name', 'Sri');
  await submitStore('  Warung  Bu Sri ');

  await screen.findByRole('button', {name: 'Open menu'});
  expect(selectStore(app.state).name).toBe('Warung Bu Sri');
  expect(selectOwner(app.state).name).toBe('Sri');
});

test("defaults to the phone's currency", async () => {
  const app = await openStoreSetup({locale: 'de-DE', currency: 'EUR'});

  await submitStore('Imbiss');

  await screen.findByRole('button', {name: 'Open menu'});
  expect(selectStore(app.state)).toMatchObject({currency: 'EUR', currencyExponent: 2});
});

test('uses the chosen currency', async () => {
  const app = await openStoreSetup();

  await selectOption('Currency', 'MYR · RM');
  await submitStore('Gerai');

  await screen.findByRole('button', {name: 'Open menu'});
  expect(selectStore(app.state).currency).toBe('MYR');
});

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the store name "%s"', async (name, expectedMessage) => {
  await openStoreSetup();

  await submitStore(name);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('keeps the form when the phone is offline', async () => {
  const app = await openStoreSetup();
  await app.setConnected(false);

  await submitStore('Warung Bu Sri');

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Warung Bu Sri');
});
