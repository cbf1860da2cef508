import {test} from '../harness/fixtures';

test('cash count', async ({device, capture}) => {
  await device.openSampleStall();
  await device.press('Open menu');
  await capture('drawer');
  await device.press('Cash count');
  await capture('today');
  await device.press('Cash out');
  await device.pressKeys('15000');
  await capture('cash-out');
  await device.press('Save');
  await device.press('Count cash');
  await device.pressKeys('750000');
  await capture('count');
  await device.press('Save');
  await capture('counted');
  await device.getText('Entries').evaluate(element => element.scrollIntoView());
  await capture('entries');
});

test('cash count of a new store', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('CashCount');
  await capture('empty');
});
