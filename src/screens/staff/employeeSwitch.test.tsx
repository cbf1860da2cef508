import {screen} from '@testing-library/react-native';

import {FakeFailure} from '../../../dev/fakeServer/types';
import {addEmployee, TEST_EMPLOYEE_PIN, TEST_OWNER_PIN} from '../../../dev/testing/actions';
import {assumeRole} from '../../../dev/testing/roles';
import {fill, press, pressKeys, startTestApp} from '../../../dev/testing/testApp';
import {selectActingEmployee, selectOwner} from '../../features/staff/selectors';
import {switchEmployee} from '../../features/staff/thunks';
import {isPinCorrect} from '../../models/pin';

const EMAILED_CODE = '135790';

async function openSwitchAs(role, wrongEntryCount = 0) {
  const app = await startTestApp();
  app.server.routes['POST /auth/pin-reset'] = ({body: {code}}) => {
    if (code && code !== EMAILED_CODE) {
      throw new FakeFailure(403, 'invalid_code');
    }
    return {status: code ? 204 : 202};
  };
  await app.dispatch(assumeRole(role));
  for (let index = 0; index < wrongEntryCount; index++) {
    await app.dispatch(switchEmployee(selectOwner(app.state).id, '0000'));
  }
  await app.render('EmployeeSwitch');
  return app;
}

async function resetPin(code) {
  await press('Forgot PIN?');
  await press('Send code');
  await screen.findByText('Choose 4 digits');
  await pressKeys('86428642');
  await fill('Code', code);
  await press('Reset PIN');
}

test('offers to add an employee while the owner is alone', async () => {
  await openSwitchAs('owner');

  expect(screen.getByRole('button', {name: 'Add employee'})).toBeVisible();
});

test("drops the owner's open screens on a switch", async () => {
  const app = await startTestApp();
  await app.dispatch(addEmployee('Dedi', 'Cashier'));
  await app.render('Settings');
  await app.navigate('EmployeeSwitch');

  await pressKeys(TEST_EMPLOYEE_PIN);

  expect(app.routeName).toBe('Cashier');
  expect(screen.queryByText('This phone', {includeHiddenElements: true})).toBeNull();
});

test('leaves the switch when the acting employee enters their own PIN', async () => {
  const app = await openSwitchAs('cashier');

  await press('Dedi, Cashier', 'radio');
  await pressKeys(TEST_EMPLOYEE_PIN);

  expect(app.routeName).toBe('Cashier');
});

test('says how many tries are left', async () => {
  await openSwitchAs('cashier', 1);

  await pressKeys('0000');

  expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeVisible();
});

test('counts the lock down, with the keypad disabled', async () => {
  const app = await openSwitchAs('cashier', 4);

  await pressKeys('0000');
  await app.advanceClock(15_000);

  expect(screen.getByText('Too many tries. Wait 45 s.')).toBeVisible();
  expect(screen.getByRole('button', {name: '1'})).toBeDisabled();
});

test('accepts a PIN once a stored lock has ended', async () => {
  const app = await openSwitchAs('cashier', 5);

  await app.advanceClock(60_000);
  await pressKeys(TEST_OWNER_PIN);

  expect(app.routeName).toBe('Home');
});

test('has no way back while switched out', async () => {
  await openSwitchAs('switchedOut');

  expect(screen.getByText('The employee on duty was deactivated.')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

test.each(['cashier', 'switchedOut'])("resets the owner's PIN by emailed code: %s", async role => {
  const app = await openSwitchAs(role);

  await resetPin(EMAILED_CODE);

  await screen.findByRole('tab', {name: 'Home'});
  expect(isPinCorrect('8642', selectOwner(app.state).pinHash)).toBe(true);
});

test('changes nothing for a wrong code', async () => {
  const app = await openSwitchAs('cashier');

  await resetPin('000000');

  expect(await screen.findByText(/^Wrong code/)).toBeOnTheScreen();
  expect(isPinCorrect(TEST_OWNER_PIN, selectOwner(app.state).pinHash)).toBe(true);
  expect(selectActingEmployee(app.state).name).toBe('Dedi');
});

test('says that a reset needs a connection', async () => {
  const app = await openSwitchAs('cashier');
  await app.setConnected(false);

  await press('Forgot PIN?');
  await press('Send code');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
