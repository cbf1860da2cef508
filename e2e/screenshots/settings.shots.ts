import {test} from '../harness/fixtures';
import {openRejections} from '../harness/openRejections';

test('settings', async ({device, capture}) => {
  await device.openStore({name: 'Warung Bu Sri'});
  await device.press('Open menu');
  await capture('drawer');
  await device.press(/Settings/);
  await capture('settings', {hasTablet: true});
  await device.press(/Theme/);
  await capture('theme');
  await device.press('Close');
  await device.press(/Store info/);
  await capture('store');
  await device.press(/Payment QR/);
  await capture('qr-picture');
  await device.press('Close');
  await device.navigate('Licenses');
  await capture('licenses');
  await device.press(/Plus Jakarta Sans/);
  await capture('license');
});

test('sync status', async ({device, capture}) => {
  await device.openStore();
  const productId = await device.dispatch('addProduct', {name: 'Es Teh'});
  await device.navigate('SyncStatus');
  await capture('sync');
  await device.setOffline(true);
  await device.dispatch('sellProduct', productId, 3);
  await device.dispatch('setProductSoldOut', productId, true);
  await device.dispatch('setProductSoldOut', productId, false);
  await capture('sync-offline');
  await device.navigate('Settings');
  await device.press(/Sign out/);
  await capture('sign-out');
  await device.press('Cancel');
  await device.press('Back');
  await device.setSwitches({isOffline: false, isRefusing: true});
  await device.getText('Product · Es Teh').waitFor();
  await capture('sync-rejected');
  await device.press(/Product · Es Teh/);
  await capture('rejected-record');
  await device.press('Discard');
  await capture('discard');
});

test('sync status with 2,000 rejections', async ({device, capture}) => {
  await device.openStore();
  await openRejections(device, 2000);
  await device.page.mouse.move(195, 600);
  await device.page.mouse.wheel(0, 1_000_000);
  await capture('sync-many-rejected');
});
