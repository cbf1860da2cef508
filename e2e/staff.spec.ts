import {expect, test} from './harness/fixtures';

test('Acceptance 12: a fourth employee on a free store offers PRO via referral', async ({
  device,
}) => {
  await device.openStore();
  await device.dispatch('addEmployee', 'Ani', 'Cashier');
  await device.dispatch('addEmployee', 'Budi', 'Cashier');
  await device.navigate('Employees');
  await device.press('Add employee');
  await device.fill('Name', 'Citra');
  await device.press('Next: choose a PIN');
  await device.pressKeys('24682468');
  await expect(device.getText('3 of 3 free places used')).toBeVisible();

  await device.press('Add employee');

  await expect(device.getText('Get PRO for free')).toBeVisible();
  await device.press('Get PRO with a referral');
  await expect(device.getButton('Claim code')).toBeVisible();
});

test('an employee who is deactivated on another phone is switched out', async ({
  device,
  secondDevice,
}) => {
  await device.openStore();
  await device.dispatch('actAs', 'Cashier');
  await device.dispatch('syncNow');
  await secondDevice.join(device);

  await secondDevice.navigate('Employees');
  await secondDevice.press(/Dedi/);
  await secondDevice.press(/Deactivate employee/);
  await secondDevice.press('Deactivate');

  await expect(device.getText('The employee on duty was deactivated.')).toBeVisible();
  await device.pressKeys('1111');
  await expect(device.getControl('tab', 'Home')).toBeVisible();
});

test('the owner resets a forgotten PIN by email while a cashier is acting', async ({device}) => {
  await device.openStore();
  await device.dispatch('actAs', 'Cashier');
  await device.navigate('EmployeeSwitch');

  await device.press('Forgot PIN?');
  await device.press('Send code');
  await device.getText('Choose 4 digits').waitFor();
  await device.pressKeys('86428642');
  await device.fill('Code', await device.getEmailedCode());
  await device.press('Reset PIN');

  await expect(device.getControl('tab', 'Home')).toBeVisible();
});
