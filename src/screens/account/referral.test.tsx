import {screen} from '@testing-library/react-native';

import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {selectAccount} from '../../features/session/selectors';

async function openReferral() {
  const friend = await startTestApp({email: 'friend@example.com'});
  const app = await startTestApp({server: friend.server});
  await app.render('Referral');
  const getCode = ({state}) => selectAccount(state).referralCode;
  return {app, ownCode: getCode(app), friendCode: getCode(friend)};
}

async function claimCode(code) {
  await fill("A friend's code", code);
  await press('Claim code');
}

test('copies the own code', async () => {
  const {app, ownCode} = await openReferral();

  await press('Copy');

  expect(await app.services.clipboard.getText()).toBe(ownCode);
});

test('shares the own code', async () => {
  const {app, ownCode} = await openReferral();

  await press('Share');

  expect(JSON.stringify(app.services.shareSheet.getState())).toContain(ownCode);
});

test('claims a code typed in lower case with spaces, and shows the expiry', async () => {
  const {friendCode} = await openReferral();

  await claimCode(` ${friendCode.slice(0, 4)} ${friendCode.slice(4)} `.toLowerCase());

  expect(await screen.findByText('PRO until 17 Jan 2027')).toBeVisible();
});

test.each([
  ['ZZZZZZZZ', 'This code does not exist. Check it and try again.'],
  ['ZZZ', 'A code has 8 letters and digits.'],
])('refuses the code %s', async (code, expectedMessage) => {
  await openReferral();

  await claimCode(code);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('refuses the own code', async () => {
  const {ownCode} = await openReferral();

  await claimCode(ownCode);

  expect(await screen.findByText('You cannot claim your own code.')).toBeVisible();
});

test('refuses a second claim', async () => {
  const {friendCode} = await openReferral();
  await claimCode(friendCode);

  await claimCode(friendCode);

  expect(await screen.findByText('Already claimed')).toBeVisible();
});
