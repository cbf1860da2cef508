import {createStandInPrinter, NARROW_PRINTER} from '../../../dev/printer/createStandInPrinter';
import {
  createSampleLine,
  createSampleSale,
  SAMPLE_RECEIPT_CONTEXT,
} from '../../../dev/printer/sampleSale';
import {MemoryDisk} from '../../../dev/standIns/memoryDatabase';
import {buildSaleReceipt} from '../../models/receipt/saleReceipt';
import {systemClock} from '../../services/systemClock';
import {createPrintService} from './printService';

jest.useFakeTimers();

const buildReceipt = lines => buildSaleReceipt(createSampleSale(lines), SAMPLE_RECEIPT_CONTEXT);
const RECEIPT = buildReceipt([createSampleLine('Es Teh', 5000)]);

let disk;
let services;
let printService;

beforeEach(async () => {
  disk = new MemoryDisk();
  services = {
    clock: systemClock,
    openDatabase: disk.openDatabase,
    printer: createStandInPrinter(systemClock),
    pdfRenderer: {renderHtml: jest.fn(async () => 'JVBERi0=')},
    shareSheet: {shareFile: jest.fn(async () => {})},
  };
  printService = createPrintService(services);
  await printService.updateSettings({printer: NARROW_PRINTER});
});

async function runToCompletion(job) {
  await jest.runAllTimersAsync();
  return job;
}

describe('print', () => {
  test('prints all of 70 lines, the total and the footer through a small buffer', async () => {
    const lines = Array.from({length: 70}, (_, index) => createSampleLine(`Menu ${index}`, 1000));

    await runToCompletion(printService.print(buildReceipt(lines)));

    const [paper] = services.printer.getPrintedText();
    expect(paper.filter(line => line.startsWith('1 x Menu'))).toHaveLength(70);
    expect(paper).toContain('Total                   Rp70.000');
    expect(paper.at(-1)).toContain('Terima kasih, sampai jumpa!');
  });

  test('prints once when Print is tapped twice', async () => {
    await runToCompletion(Promise.all([printService.print(RECEIPT), printService.print(RECEIPT)]));

    expect(services.printer.getPrintedText()).toHaveLength(1);
  });

  test('opens the PDF when no printer is chosen', async () => {
    await printService.updateSettings({printer: undefined});

    await printService.print(RECEIPT);

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      fileName: 'Order-49.pdf',
      contentType: 'application/pdf',
      base64: 'JVBERi0=',
    });
  });

  test.each(['denied', 'unsupported'])('opens the PDF when Bluetooth is %s', async access => {
    services.printer.setState({access});

    expect(await printService.print(RECEIPT)).toBe('shared');
  });

  test.each([
    [{access: 'bluetoothOff'}, 'bluetoothOff'],
    [{fault: 'unreachable'}, 'unreachable'],
    [{fault: 'writeThrows'}, 'interrupted'],
    [{fault: 'writeHangs'}, 'interrupted'],
  ])('keeps the receipt for another try after %j', async (printerState, cause) => {
    services.printer.setState(printerState);

    await runToCompletion(printService.print(RECEIPT));

    expect(printService.getState()).toMatchObject({
      pendingJobCount: 0,
      failure: {receipt: RECEIPT, cause},
    });
  });

  test('clears the failure when the same receipt is printed again', async () => {
    services.printer.setState({fault: 'unreachable'});
    await runToCompletion(printService.print(RECEIPT));
    services.printer.setState({fault: 'none'});

    await runToCompletion(printService.print(RECEIPT));

    expect(printService.getState().failure).toBeUndefined();
  });
});

describe('printAutomatically', () => {
  test.each([
    [false, 0],
    [true, 1],
  ])('with the setting %s, prints %i receipts', async (printsAutomatically, paperCount) => {
    await printService.updateSettings({printsAutomatically});

    await runToCompletion(printService.printAutomatically(RECEIPT));

    expect(services.printer.getPrintedText()).toHaveLength(paperCount);
  });

  test('reports a denied permission instead of opening the PDF', async () => {
    await printService.updateSettings({printsAutomatically: true});
    services.printer.setState({access: 'denied'});

    await printService.printAutomatically(RECEIPT);

    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
    expect(printService.getState().failure.cause).toBe('denied');
  });
});

describe('shareAsPdf', () => {
  test('renders one PDF at a time', async () => {
    await Promise.all([printService.shareAsPdf(RECEIPT), printService.shareAsPdf(RECEIPT)]);

    expect(services.pdfRenderer.renderHtml).toHaveBeenCalledTimes(1);
  });

  test('times out a renderer that never returns', async () => {
    services.pdfRenderer.renderHtml.mockReturnValue(new Promise(() => {}));

    expect(await runToCompletion(printService.shareAsPdf(RECEIPT))).toBe('pdfFailed');
    expect(printService.getState().isRenderingPdf).toBe(false);
  });
});

describe('settings', () => {
  test('keeps two simultaneous changes across a restart', async () => {
    await Promise.all([
      printService.updateSettings({paperWidthMm: 80}),
      printService.updateSettings({printsAutomatically: true}),
    ]);

    const restartedService = createPrintService(services);
    await jest.runAllTimersAsync();

    expect(restartedService.getState().settings).toEqual({
      printer: NARROW_PRINTER,
      paperWidthMm: 80,
      printsAutomatically: true,
    });
  });

  test('changes nothing when the write fails', async () => {
    disk.failNext('setMany');

    await expect(printService.updateSettings({paperWidthMm: 80})).rejects.toThrow('setMany failed');

    expect(printService.getState().settings.paperWidthMm).toBe(58);
  });

  test('falls back to the PDF when the settings cannot be read', async () => {
    disk.failNext('getMany');

    expect(await createPrintService(services).print(RECEIPT)).toBe('shared');
  });
});
