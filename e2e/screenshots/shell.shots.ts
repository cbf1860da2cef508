import {test} from '../harness/fixtures';

test('drawer', async ({device, capture}) => {
  await device.openSampleStall();
  await device.press('Open menu');
  await capture('drawer', {hasTablet: true});
});

test('not permitted', async ({device, capture}) => {
  await device.openStore();
  await device.dispatch('actAs', 'Cashier');
  await device.navigate('ProductEdit');
  await capture('not-permitted');
});
