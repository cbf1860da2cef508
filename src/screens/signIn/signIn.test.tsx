import {screen} from '@testing-library/react-native';

import {FakeFailure} from '../../../dev/fakeServer/types';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';

const EMAIL = 'sri@example.com';

async function openEmailStep() {
  const app = await startTestApp({stage: 'signedOut'});
  await app.render();
  await press('Sign in with email');
  return app;
}

async function openCodeStep() {
  const app = await openEmailStep();
  await fill('Email', ` ${EMAIL} `);
  await press('Send code');
  return {app, getCode: () => app.server.accounts.codesByEmail.get(EMAIL)};
}

test('leads a new account to Store setup as soon as the code is complete', async () => {
  const {getCode} = await openCodeStep();

  await fill('Code', getCode());

  expect(await screen.findByText('Set up your stall')).toBeVisible();
});

test('accepts a code that was pasted with a space', async () => {
  const {getCode} = await openCodeStep();

  await fill('Code', getCode().replace(/^\d{3}/, '$& '));

  expect(await screen.findByText('Set up your stall')).toBeVisible();
});

test('refuses a malformed email at the field', async () => {
  await openEmailStep();

  await fill('Email', 'sri@');
  await press('Send code');

  expect(screen.getByText('Enter an email address, like name@example.com.')).toBeVisible();
});

test('says that the first sign-in needs the internet', async () => {
  const app = await startTestApp({stage: 'signedOut'});
  await app.setConnected(false);

  await app.render();

  expect(screen.getByText('Internet needed for first sign-in')).toBeVisible();
});

test('keeps the email when the code cannot be requested', async () => {
  const app = await openEmailStep();
  await app.setConnected(false);

  await fill('Email', EMAIL);
  await press('Send code');

  expect(screen.getByText('Internet needed for first sign-in')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('reports a wrong code', async () => {
  await openCodeStep();

  await fill('Code', '000000');

  expect(await screen.findByText(/^Wrong code/)).toBeVisible();
});

test('reports an expired code', async () => {
  const {app, getCode} = await openCodeStep();
  app.server.routes['POST /auth/login'] = () => {
    throw new FakeFailure(401, 'expired_code');
  };

  await fill('Code', getCode());

  expect(await screen.findByText('This code has expired. Send a new one.')).toBeVisible();
});

test('sends a new code after 30 seconds', async () => {
  const {app, getCode} = await openCodeStep();
  app.server.accounts.codesByEmail.clear();
  expect(screen.getByRole('button', {name: 'Send a new code in 30 s'})).toBeDisabled();

  await app.advanceClock(30_000);
  await press('Send a new code');

  expect(getCode()).toMatch(/^\d{6}$/);
});

test('switches to Indonesian before sign-in', async () => {
  const app = await startTestApp({stage: 'signedOut'});
  await app.render();

  await press('Bahasa Indonesia');

  expect(await screen.findByRole('button', {name: 'Masuk dengan email'})).toBeVisible();
});

test('explains a sign-out that the server forced', async () => {
  const app = await startTestApp();
  await app.render();
  app.server.accounts.callersByToken.clear();

  await app.advanceClock(15_000);

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
});

test('offers to keep an account that awaits deletion', async () => {
  const firstApp = await startTestApp({email: EMAIL});
  const {server} = firstApp;
  const {account} = firstApp.state.session;
  const user = server.accounts.usersByEmail.get(EMAIL);
  user.purgeAt = '2027-01-17T05:00:00Z';
  server.routes['DELETE /account/deletion'] = () => ({status: 200, body: account});
  const app = await startTestApp({stage: 'signedOut', server});
  await app.render();
  await press('Sign in with email');
  await fill('Email', EMAIL);
  await press('Send code');
  await fill('Code', server.accounts.codesByEmail.get(EMAIL));
  expect(await screen.findByText(/will be deleted on 17 Jan 2027/)).toBeVisible();

  await press('Keep account');

  expect(await screen.findByRole('button', {name: 'Open menu'})).toBeVisible();
});
