import {test} from '../harness/fixtures';

test('reports', async ({device, capture}) => {
  await device.openSampleStall();
  await device.navigate('Reports');
  await device.press('Week', 'radio');
  await device.press('Earlier');
  await capture('summary', {hasTablet: true});
  for (const [name, heading] of Object.entries({charts: 'By day', products: 'By product', methods: 'By payment method'})) {
    await device.getText(heading).evaluate(element => element.scrollIntoView());
    await capture(name);
  }
});

test('reports without sales', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('Reports');
  await capture('empty');
  await device.setOffline(true);
  await device.press('Month', 'radio');
  await device.press('Earlier');
  await device.press('Earlier');
  await capture('offline');
});
