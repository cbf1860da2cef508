import {act, screen} from '@testing-library/react-native';

import {press, startTestApp} from '../../../dev/testing/testApp';
import {WRITE_TIMEOUT_MS} from '../../features/printing/printQueue';

async function openPrinterSettings(printerState = {}) {
  const app = await startTestApp();
  app.services.printer.setState(printerState);
  await app.render('PrinterSettings');
  return app;
}

async function finishPrinting(app) {
  while (screen.queryByRole('button', {name: 'Test print', busy: true})) {
    await app.advanceClock(1000);
  }
}

test('prints a test page at the chosen width', async () => {
  const app = await openPrinterSettings();
  await press(/POS-80/, 'radio');
  await press(/80 mm/, 'radio');

  await press('Test print');
  await finishPrinting(app);

  expect(app.services.printer.getPrintedText()[0]).toContain('-'.repeat(48));
  expect(screen.getByText('Sent to printer')).toBeOnTheScreen();
});

test('offers to print again when a write never returns', async () => {
  const app = await openPrinterSettings({fault: 'writeHangs'});
  await press(/RPP02N/, 'radio');
  await press('Test print');
  await app.advanceClock(WRITE_TIMEOUT_MS);
  app.services.printer.setState({fault: 'none'});

  await press('Print again');
  await finishPrinting(app);

  expect(app.services.printer.getState().papers).toMatchObject([{isFed: true}]);
  expect(screen.queryByText('Test page did not print')).not.toBeOnTheScreen();
});

test('offers the PDF when the printer is out of reach', async () => {
  const app = await openPrinterSettings({fault: 'unreachable'});
  await press(/RPP02N/, 'radio');
  await press('Test print');

  await press('Share as PDF');

  expect(app.services.shareSheet.getState().files).toMatchObject([{fileName: 'Test-page.pdf'}]);
});

test.each([
  [{access: 'denied'}, 'Allow Bluetooth'],
  [{access: 'bluetoothOff'}, 'Bluetooth is off'],
  [{access: 'unsupported'}, 'Print from the PDF'],
  [{pairedPrinters: []}, 'No printer is paired'],
])('explains %j', async (printerState, expectedTitle) => {
  await openPrinterSettings(printerState);

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

test('lists the printers on returning from the system settings', async () => {
  const app = await openPrinterSettings({access: 'denied'});
  await press('Open permissions');

  await act(async () => app.services.enterForeground());

  expect(screen.getByRole('radio', {name: /RPP02N/})).toBeOnTheScreen();
});

test('lets the user give up a printer while Bluetooth is off', async () => {
  const app = await openPrinterSettings();
  await press(/RPP02N/, 'radio');
  await press(/Pair a printer/);
  app.services.printer.setState({access: 'bluetoothOff'});
  await act(async () => app.services.enterForeground());

  await press('Stop using RPP02N');

  expect(screen.queryByRole('button', {name: 'Stop using RPP02N'})).not.toBeOnTheScreen();
});

test('does not ask for the permission again when its prompt closes', async () => {
  const app = await openPrinterSettings({access: 'denied'});
  const requestAccess = jest.spyOn(app.services.printer, 'requestAccess');

  await act(async () => app.services.enterForeground());

  expect(requestAccess).not.toHaveBeenCalled();
});

test('keeps the previous choice when saving fails', async () => {
  const app = await openPrinterSettings();
  app.services.disk.failNext('setMany');

  await press(/RPP02N/, 'radio');

  expect(screen.getByRole('radio', {name: /No printer/})).toBeChecked();
  expect(screen.getByText('The setting could not be saved. Please try again.')).toBeOnTheScreen();
});
