import {MS_PER_DAY} from '../src/utils/time';
import {expect, test, type Device} from './harness/fixtures';

async function countProDays(device: Device): Promise<number> {
  const {proUntil = ''} = (await device.getState()).session.account ?? {};
  return Math.round((Date.parse(proUntil) - Date.now()) / MS_PER_DAY);
}

async function claimCode(device: Device, code: string) {
  await device.fill("A friend's code", code);
  await device.press('Claim code');
}

test('Acceptance 11: a claimed referral gives both users 7 days, once', async ({
  device,
  secondDevice,
}) => {
  await device.openStore();
  await secondDevice.openStore();
  await device.navigate('Referral');
  await device.press('Share');
  const [, code = ''] = JSON.stringify(await device.getShared()).match(/my code (\w{8})/) ?? [];

  await secondDevice.navigate('Referral');
  await claimCode(secondDevice, code);

  await expect(secondDevice.getText(/^PRO until/)).toBeVisible();
  await expect(device.getText(/^PRO until/)).toBeVisible({timeout: 30_000});
  expect([await countProDays(device), await countProDays(secondDevice)]).toEqual([7, 7]);
  await claimCode(secondDevice, code);
  await expect(secondDevice.getText('Already claimed')).toBeVisible();
});

test('the server accepts feedback', async ({device}) => {
  await device.openStore();
  await device.navigate('Feedback');

  await device.fill('Message', 'Please add a kitchen display.');
  await device.press('Send feedback');

  await expect(device.getText('Thank you!')).toBeVisible();
});

test('the owner signs a lost phone out', async ({device, secondDevice}) => {
  await device.openStore();
  await secondDevice.join(device);
  await device.navigate('Devices');

  await device.press(/^Sign out .*\(B\)$/);
  await device.press('Sign out');

  await expect(secondDevice.getText(/^You were signed out/)).toBeVisible();
  await expect(device.getButton(/^Sign out .*\(B\)$/)).toBeHidden();
});

test('a deletion signs every phone out, and the next sign-in cancels it', async ({
  device,
  secondDevice,
}) => {
  await device.openStore();
  await secondDevice.join(device);
  await device.dispatch('addProduct', {name: 'Iced Tea'});
  const {userId = ''} = (await device.getState()).session.account ?? {};
  const readStoredSession = () =>
    device.page.evaluate(
      name => window.awning.services.openDatabase(name).getMany(['slice/session']),
      `account-${userId}`,
    );
  expect(await readStoredSession()).not.toEqual({'slice/session': null});

  await device.navigate('AccountDeletion');
  await device.fill('Store name', 'test stall');
  await device.press('Delete my account');

  await expect(device.getText(/^This account will be deleted/)).toBeVisible();
  await expect(secondDevice.getText(/^This account will be deleted/)).toBeVisible();
  await expect.poll(readStoredSession).toEqual({'slice/session': null});

  await device.press('Sign in with email');
  await device.fill('Email', device.email);
  await device.press('Send code');
  await device.getText('Check your email').waitFor();
  await device.fill('Code', await device.getEmailedCode());
  await device.press('Keep account');

  await device.press('Products', 'tab');
  await expect(device.getText('Iced Tea')).toBeVisible();
});
