import {expect, test} from './harness/fixtures';

test('a new owner signs in with an emailed code and sets up a store', async ({device}) => {
  await device.press('Sign in with email');
  await device.fill('Email', device.email);
  await device.press('Send code');
  await expect(device.getText('Check your email')).toBeVisible();
  await device.fill('Code', await device.getEmailedCode());

  await device.fill('Store name', 'Kedai Kopi');
  await device.selectOption('Currency', 'MYR · RM');
  await device.press('Open my stall');

  await expect(device.getButton('Open menu')).toBeVisible();
  expect((await device.getState()).settings.store).toMatchObject({
    name: 'Kedai Kopi',
    currency: 'MYR',
  });
});

test('an open store is still open after a restart without a signal', async ({device}) => {
  await device.openStore();
  await device.setOffline(true);

  await device.restart();

  await expect(device.getButton('Open menu')).toBeVisible();
});

test('a second phone downloads the sample stall', async ({device, secondDevice}) => {
  await device.openSampleStall();

  await secondDevice.join(device);

  const [firstState, secondState] = [await device.getState(), await secondDevice.getState()];
  expect(Object.keys(secondState.products.byId)).toHaveLength(18);
  expect(secondState.products.byId).toEqual(firstState.products.byId);
});
