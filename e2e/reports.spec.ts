import {expect, test} from './harness/fixtures';

test('a cash entry reaches the second device', async ({device, secondDevice}) => {
  await device.openStore();
  await secondDevice.join(device);
  await device.navigate('CashCount');
  await secondDevice.navigate('CashCount');

  await device.press('Enter it');
  await device.pressKeys('100000');
  await device.press('Save');

  await expect(secondDevice.getText('Rp100.000').first()).toBeVisible();
});

test("shares the server's PDF of the week", async ({device}) => {
  await device.openSampleStall();
  await device.navigate('Reports');

  await device.press('Week', 'radio');
  await device.press('PDF');

  await expect
    .poll(async () => JSON.stringify(await device.getShared()))
    .toContain('"base64":"JVBERi');
});
