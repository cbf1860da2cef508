import {expect, test} from '../harness/fixtures';

test('sign-in and store setup', async ({device, capture}) => {
  await capture('welcome', {hasTablet: true});
  await device.setOffline(true);
  await capture('welcome-offline');
  await device.setOffline(false);

  await device.press('Sign in with email');
  await capture('email');
  await device.fill('Email', 'sri@');
  await device.press('Send code');
  await capture('email-invalid');

  await device.fill('Email', device.email);
  await device.press('Send code');
  await expect(device.getText('Check your email')).toBeVisible();
  await capture('code');
  const code = await device.getEmailedCode();
  await device.fill('Code', code === '123456' ? '654321' : '123456');
  await expect(device.getText(/Wrong code/)).toBeVisible();
  await capture('code-wrong');

  await device.fill('Code', code);
  await expect(device.getText('Set up your stall')).toBeVisible();
  await capture('store-setup', {hasTablet: true});
  await device.press('Open my stall');
  await capture('store-setup-invalid');
  await device.setSwitches({isTextLarge: true});
  await capture('store-setup-large-text');
  await device.setSwitches({isTextLarge: false});

  await device.fill('Store name', 'Warung Bu Sri');
  await device.setOffline(true);
  await device.press('Open my stall');
  await capture('store-setup-offline');

  await device.page.route('**/sync/pull*', () => undefined);
  await device.setOffline(false);
  await device.press('Open my stall');
  await expect(device.getText('Opening your stall')).toBeVisible();
  await capture('first-download');
  await device.setOffline(true);
  await capture('first-download-offline');
});

test('storage failure', async ({device, capture}) => {
  await device.setSwitches({isStorageBroken: true});
  await device.page.evaluate(() => window.awning.runtime.start());
  await capture('storage-failure');
});
