import {screen} from '@testing-library/react-native';

import {actAs, addEmployee} from '../../../dev/testing/actions';
import {fill, press, pressKeys, startTestApp} from '../../../dev/testing/testApp';
import {selectEmployees, selectOwner, selectPositions} from '../../features/staff/selectors';
import {saveEmployee, savePosition} from '../../features/staff/thunks';
import {CASHIER_PERMISSIONS} from '../../models/permissions';
import {isPinCorrect} from '../../models/pin';

const findEmployee = (app, name) => selectEmployees(app.state).find(other => other.name === name);
const findPosition = (app, name) => selectPositions(app.state).find(other => other.name === name);

async function startWithCashiers(...names) {
  const app = await startTestApp();
  for (const name of names) {
    await app.dispatch(addEmployee(name, 'Cashier'));
  }
  return app;
}

async function startAsSupervisor() {
  const app = await startTestApp();
  const id = app.services.random.createUuid();
  await app.dispatch(
    savePosition({id, name: 'Supervisor', ...CASHIER_PERMISSIONS, canManageEmployees: true}),
  );
  await app.dispatch(actAs('Supervisor'));
  return app;
}

test("adds the first employee, after the owner's own PIN", async () => {
  const app = await startTestApp();
  await app.render('Employees');

  await press('Add employee');
  await pressKeys('11111111');
  await fill('Name', 'Dedi');
  await press('Next: choose a PIN');
  await pressKeys('24682468');

  expect(await screen.findByText('1 of 3 free places used')).toBeVisible();
  expect(isPinCorrect('1111', selectOwner(app.state).pinHash)).toBe(true);
  expect(isPinCorrect('2468', findEmployee(app, 'Dedi').pinHash)).toBe(true);
  expect(findEmployee(app, 'Dedi').positionId).toBe(findPosition(app, 'Cashier').id);
});

test('starts again when the repeated PIN differs', async () => {
  const app = await startTestApp();
  await app.render('Employees');

  await press('Add employee');
  await pressKeys('11111112');

  expect(screen.getByText('The PINs did not match. Start again.')).toBeOnTheScreen();
  expect(selectOwner(app.state).pinHash).toBeUndefined();
});

test("refuses another active employee's name", async () => {
  const app = await startWithCashiers('Dedi');
  await app.render('EmployeeEdit');

  await fill('Name', ' dedi');
  await press('Next: choose a PIN');

  expect(screen.getByText('This name is already in use.')).toBeVisible();
});

test('offers PRO for a fourth employee', async () => {
  const app = await startWithCashiers('Ani', 'Budi', 'Citra');
  await app.render('Employees');

  await press('Add employee');
  await press('Get PRO with a referral');

  expect(app.routeName).toBe('Referral');
});

test('offers PRO when a reactivation would pass the limit', async () => {
  const app = await startWithCashiers('Ani', 'Budi', 'Citra');
  await app.dispatch(saveEmployee({...findEmployee(app, 'Ani'), isActive: false}));
  await app.dispatch(addEmployee('Dedi', 'Cashier'));
  await app.render('EmployeeEdit', {employeeId: findEmployee(app, 'Ani').id});

  await press('Reactivate');

  expect(await screen.findByText('Get PRO for free')).toBeOnTheScreen();
});

test('changes the position of an employee', async () => {
  const app = await startWithCashiers('Dedi');
  await app.render('EmployeeEdit', {employeeId: findEmployee(app, 'Dedi').id});

  await press('Manager', 'radio');
  await press('Save');

  expect(findEmployee(app, 'Dedi').positionId).toBe(findPosition(app, 'Manager').id);
});

test('deactivates an employee after asking', async () => {
  const app = await startWithCashiers('Dedi');
  await app.render('Employees');

  await press(/Dedi/);
  await press(/Deactivate employee/);
  await press('Deactivate');

  expect(await screen.findByText('Inactive')).toBeVisible();
});

test('creates a position with the chosen permissions', async () => {
  const app = await startTestApp();
  await app.render('PositionEdit');

  await fill('Name', 'Cook');
  await press('Sell', 'switch');
  await press('Edit stock', 'switch');
  await press('Save position');

  expect(findPosition(app, 'Cook')).toMatchObject({canSell: false, canEditStock: true});
});

test('deletes an unused position', async () => {
  const app = await startTestApp();
  await app.render('PositionEdit', {positionId: findPosition(app, 'Manager').id});

  await press('Delete position');
  await press('Delete');

  expect(findPosition(app, 'Manager')).toBeUndefined();
});

test('disables the permissions that the acting employee lacks', async () => {
  const app = await startAsSupervisor();

  await app.render('PositionEdit');

  expect(screen.getByRole('switch', {name: 'Void sales'})).toBeDisabled();
});

test('does not offer a position that holds more than the acting employee', async () => {
  const app = await startAsSupervisor();

  await app.render('EmployeeEdit');

  const names = screen.getAllByRole('radio').map(row => row.props.accessibilityLabel);
  expect(names).toEqual(['Cashier', 'Supervisor']);
});
