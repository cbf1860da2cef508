import {test} from '../harness/fixtures';

test('drawer', async ({device, capture}) => {
  await device.openSampleStall();
  await device.press('Open menu');
  await capture('drawer', {hasTablet: true});
});
