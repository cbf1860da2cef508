import type {PrinterFault} from '../dev/printer/createStandInPrinter';
import {expect, test, type Device} from './harness/fixtures';

function setPrinterFault(device: Device, fault: PrinterFault) {
  return device.page.evaluate(state => window.awning.services.printer.setState(state), {fault});
}

/** Returns the heading of each receipt that was printed to its end. */
async function listPrintedOrders(device: Device) {
  const {papers} = await device.page.evaluate(() => window.awning.services.printer.getState());
  return papers
    .filter(paper => paper.isFed)
    .map(paper => paper.lines.find(line => line.text.startsWith('Order'))?.text);
}

async function sellTea(device: Device) {
  await device.press(/^Iced Tea,/);
  await device.press('Exact cash');
}

let teaId: string;

test.beforeEach(async ({device}) => {
  await device.openStore();
  teaId = await device.dispatch('addProduct', {name: 'Iced Tea', price: 5000, stock: 10});
  await device.navigate('PrinterSettings');
  await device.press(/RPP02N/, 'radio');
  await device.press('Print automatically', 'switch');
  await device.navigate('Cashier');
});

test('the next sale starts while a write never returns', async ({device}) => {
  await setPrinterFault(device, 'writeHangs');
  await sellTea(device);

  await sellTea(device);

  await expect(device.getText('Order 2 paid')).toBeVisible();
});

test('a write that times out can be printed again', async ({device}) => {
  await setPrinterFault(device, 'writeHangs');
  await sellTea(device);
  await expect(device.getText('Order 1 did not print')).toBeVisible();
  await setPrinterFault(device, 'none');

  await device.press('Print again');

  await expect.poll(() => listPrintedOrders(device)).toEqual(['Order 1']);
});

test('three offline sales reach the server though the printer throws on the second', async ({
  device,
  secondDevice,
}) => {
  await device.setOffline(true);
  await sellTea(device);
  await expect.poll(() => listPrintedOrders(device)).toEqual(['Order 1']);
  await setPrinterFault(device, 'writeThrows');
  await sellTea(device);
  await expect(device.getText('Order 2 did not print')).toBeVisible();
  await setPrinterFault(device, 'none');
  await sellTea(device);
  await expect.poll(() => listPrintedOrders(device)).toEqual(['Order 1', 'Order 3']);

  await device.restart();
  await device.setOffline(false);
  await secondDevice.join(device);

  await expect.poll(async () => (await secondDevice.getState()).stock.levels[teaId]).toBe(7000);
});
