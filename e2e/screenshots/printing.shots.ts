import type {StandInPrinterState} from '../../dev/printer/createStandInPrinter';
import {test, type Device} from '../harness/fixtures';

const UNAVAILABLE_STATES: Record<string, Partial<StandInPrinterState>> = {
  denied: {access: 'denied'},
  'bluetooth-off': {access: 'bluetoothOff'},
  unsupported: {access: 'unsupported'},
  'none-paired': {pairedPrinters: []},
};

async function openPrinterSettings(device: Device, printerState: Partial<StandInPrinterState>) {
  await device.openStore();
  await device.page.evaluate(state => window.awning.services.printer.setState(state), printerState);
  await device.navigate('PrinterSettings');
}

test('printer settings', async ({device, capture}) => {
  await openPrinterSettings(device, {fault: 'unreachable'});
  await capture('no-printer');
  await device.press(/RPP02N/, 'radio');
  await device.press('Print automatically', 'switch');
  await capture('settings');
  await device.press('Test print');
  await device.dispatch('addProduct', {name: 'Iced Tea'});
  await device.navigate('Cashier');
  await capture('failure');
});

for (const [name, printerState] of Object.entries(UNAVAILABLE_STATES)) {
  test(`printer settings: ${name}`, async ({device, capture}) => {
    await openPrinterSettings(device, printerState);
    await capture(name);
  });
}
