import {MS_PER_DAY} from '../../src/utils/time';
import type {Device} from './device';

/** Returns the date `dayCount` days before the phone's today. */
export function getPastDate(device: Device, dayCount: number): Promise<string> {
  return device.page.evaluate(
    timeMs => new Date(timeMs).toLocaleDateString('sv'),
    Date.now() - dayCount * MS_PER_DAY,
  );
}

/** Runs `act` with the phone's clock set back by `dayCount` days, then syncs at the present time. */
export async function actInThePast(device: Device, dayCount: number, act: () => Promise<unknown>) {
  await device.page.clock.setSystemTime(Date.now() - dayCount * MS_PER_DAY);
  await act();
  await device.page.clock.setSystemTime(Date.now());
  await device.dispatch('syncNow');
}

export async function sellRepeatedly(device: Device, productId: string, saleCount: number) {
  const sales = [];
  for (let index = 0; index < saleCount; index++) {
    sales.push(await device.dispatch('sellProduct', productId));
  }
  return sales;
}

/** Scrolls the list on screen until `text` is rendered. */
export async function scrollToText(device: Device, text: string | RegExp): Promise<void> {
  await device.page.mouse.move(200, 500);
  while ((await device.getText(text).count()) === 0) {
    await device.page.mouse.wheel(0, 500);
  }
  await device.getText(text).first().scrollIntoViewIfNeeded();
}

/** Saves the cart of `device` as an order, which both phones then pay without seeing each other. */
export async function payOrderOnBothDevices(device: Device, secondDevice: Device) {
  await device.dispatch('saveCartAsOrder');
  await device.dispatch('syncNow');
  await secondDevice.join(device);
  const [orderId = ''] = Object.keys((await device.getState()).orders.byId);
  await secondDevice.setOffline(true);
  for (const phone of [device, secondDevice]) {
    await phone.dispatch('openOrderInCart', orderId);
    await phone.dispatch('payCart');
  }
  await device.dispatch('syncNow');
  await secondDevice.setOffline(false);
}
