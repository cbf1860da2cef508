import {test} from '../harness/fixtures';

test('referral and devices', async ({device, secondDevice, capture}) => {
  await device.openStore();
  await secondDevice.openStore();
  await device.navigate('Referral');
  await capture('referral');
  const {referralCode = ''} = (await secondDevice.getState()).session.account ?? {};
  await device.dispatch('claimReferral', referralCode);
  await device.fill("A friend's code", referralCode);
  await device.press('Claim code');
  await device.getText('Already claimed').waitFor();
  await capture('referral-claimed');
  await secondDevice.join(device);
  await device.navigate('Devices');
  await device.getText('This phone').waitFor();
  await capture('devices');
  await device.press(/^Sign out .*\(B\)$/);
  await capture('device-sign-out');
});

test('feedback, deletion and being offline', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('Feedback');
  await device.fill('Message', 'Please add a kitchen display.');
  await capture('feedback');
  await device.setOffline(true);
  await device.press('Send feedback');
  await capture('feedback-offline');
  await device.navigate('Devices');
  await capture('devices-offline');
  await device.press('Back');
  await device.setOffline(false);
  await device.press('Send feedback');
  await device.getText('Thank you!').waitFor();
  await capture('feedback-sent');
  await device.navigate('AccountDeletion');
  await capture('deletion');
});
