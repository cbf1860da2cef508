import {test} from '../harness/fixtures';

const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prameswari Diah Permatasari Wulandari SE';

test('the first employee', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('EmployeeSwitch');
  await capture('switch-no-staff');
  await device.navigate('Employees');
  await capture('employees-empty');
  await device.press('Add employee');
  await device.pressKeys('11');
  await capture('owner-pin');
  await device.pressKeys('111111');
  await device.press('Next: choose a PIN');
  await capture('employee-new');
});

test('employees and positions', async ({device, capture}) => {
  await device.openSampleStall();
  await device.dispatch('addEmployee', LONG_NAME, 'Cashier');
  await device.navigate('Employees');
  await capture('employees', {hasTablet: true});
  await device.press('Add employee');
  await capture('pro-prompt');
  await device.press('Not now');
  await device.press(/Dedi/);
  await capture('employee');
  await device.press(/Deactivate employee/);
  await capture('deactivation');
  await device.press('Deactivate');
  await device.press(/Selling · Products/);
  await capture('position');
});

test('the employee switch', async ({device, capture}) => {
  await device.openSampleStall();
  await device.navigate('EmployeeSwitch');
  await device.pressKeys('0000000022');
  await capture('switch', {hasTablet: true});
  await device.pressKeys('0000000000');
  await capture('switch-locked');
  await device.press('Sri, Owner', 'radio');
  await device.press('Forgot PIN?');
  await capture('reset');
  await device.press('Send code');
  await device.getText('Choose 4 digits').waitFor();
  await device.pressKeys('86428642');
  await capture('reset-code');
});

test('switched out', async ({device, capture}) => {
  await device.openStore();
  await device.dispatch('addEmployee', LONG_NAME, 'Manager');
  await device.dispatch('actAs', 'Cashier');
  await device.setOffline(true);
  await device.dispatch('receiveDeactivation');
  await capture('switched-out');
  await device.press(/^Raden/, 'radio');
  await device.page.evaluate(() => window.awning.runtime.setPreferences({language: 'id'}));
  await device.setSwitches({isTextLarge: true});
  await device.pressKeys('0000');
  await capture('switched-out-large-text');
});
