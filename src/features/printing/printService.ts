import {encodeEscPos} from '../../models/receipt/escPos';
import type {Receipt} from '../../models/receipt/types';
import type {PrinterAccess, Services, Unsubscribe} from '../../services/types';
import {createObservable} from '../../utils/observable';
import {renderPdfFile} from './pdfFile';
import {
  DEFAULT_PRINTER_SETTINGS,
  PRINTER_DATABASE_NAME,
  type PrinterSettings,
  readPrinterSettings,
  writePrinterSettings,
} from './printerSettings';
import {createPrintQueue, type SendResult} from './printQueue';

export type PrintFailureCause = Exclude<SendResult | PrinterAccess, 'sent' | 'granted'>;

/** `ignored` is a second tap on a job that is still running. */
export type PrintOutcome = 'sent' | 'failed' | 'shared' | 'pdfFailed' | 'ignored';

export interface PrintState {
  /** Undefined until the settings have been read. */
  settings?: PrinterSettings;
  pendingJobCount: number;
  isRenderingPdf: boolean;
  /** The latest job that failed, until it is dismissed or tried again. */
  failure?: {receipt: Receipt; cause: PrintFailureCause};
}

export interface PrintService {
  getState(): PrintState;
  subscribe(listener: () => void): Unsubscribe;
  /** Rejects, and changes nothing, if the settings cannot be stored. */
  updateSettings(change: Partial<PrinterSettings>): Promise<void>;
  /** Prints, or opens the PDF when there is no printer or no permission to use it. */
  print(receipt: Receipt): Promise<PrintOutcome>;
  /** Prints if that setting is on. It never opens the PDF, which would hold up the next sale. */
  printAutomatically(receipt: Receipt): Promise<void>;
  shareAsPdf(receipt: Receipt): Promise<PrintOutcome>;
  dismissFailure(): void;
}

export function createPrintService(
  services: Pick<Services, 'printer' | 'pdfRenderer' | 'shareSheet' | 'clock' | 'openDatabase'>,
): PrintService {
  const database = services.openDatabase(PRINTER_DATABASE_NAME);
  const queue = createPrintQueue(services.printer, services.clock);
  const pendingJobKeys = new Set<string>();
  const {getState, setState, subscribe} = createObservable<PrintState>({
    pendingJobCount: 0,
    isRenderingPdf: false,
  });

  // Unreadable settings must not stop a sale. With the defaults, Print opens the PDF.
  let latestSettings = readPrinterSettings(database).catch(() => DEFAULT_PRINTER_SETTINGS);
  void latestSettings.then(settings => setState({settings}));

  async function updateSettings(change: Partial<PrinterSettings>) {
    const previousSettings = latestSettings;
    const update = previousSettings.then(async previous => {
      const settings = {...previous, ...change};
      await writePrinterSettings(database, settings);
      setState({settings});
      return settings;
    });
    latestSettings = update.catch(() => previousSettings);
    await update;
  }

  async function shareAsPdf(receipt: Receipt): Promise<PrintOutcome> {
    if (getState().isRenderingPdf) {
      return 'ignored';
    }
    setState({isRenderingPdf: true});
    try {
      const file = await renderPdfFile(receipt, services).finally(() =>
        setState({isRenderingPdf: false}),
      );
      await services.shareSheet.shareFile(file);
      return 'shared';
    } catch {
      return 'pdfFailed';
    }
  }

  /** Ignores a receipt that is already in the queue. */
  async function sendOnce(receipt: Receipt, address: string, {paperWidthMm}: PrinterSettings) {
    const jobKey = JSON.stringify(receipt);
    if (pendingJobKeys.has(jobKey)) {
      return 'ignored';
    }
    pendingJobKeys.add(jobKey);
    setState({pendingJobCount: pendingJobKeys.size});
    if (jobKey === JSON.stringify(getState().failure?.receipt)) {
      setState({failure: undefined});
    }
    try {
      const access = await services.printer.requestAccess();
      return access === 'granted'
        ? await queue.send(address, encodeEscPos(receipt, paperWidthMm))
        : access;
    } catch {
      return 'unreachable';
    } finally {
      pendingJobKeys.delete(jobKey);
      setState({pendingJobCount: pendingJobKeys.size});
    }
  }

  function recordResult(receipt: Receipt, result: PrintFailureCause | 'sent' | 'ignored') {
    if (result === 'sent' || result === 'ignored') {
      return result;
    }
    setState({failure: {receipt, cause: result}});
    return 'failed';
  }

  return {
    getState,
    subscribe,
    updateSettings,
    shareAsPdf,
    async print(receipt) {
      const settings = await latestSettings;
      if (!settings.printer) {
        return shareAsPdf(receipt);
      }
      const result = await sendOnce(receipt, settings.printer.address, settings);
      return result === 'denied' || result === 'unsupported'
        ? shareAsPdf(receipt)
        : recordResult(receipt, result);
    },
    async printAutomatically(receipt) {
      const settings = await latestSettings;
      if (settings.printer && settings.printsAutomatically) {
        recordResult(receipt, await sendOnce(receipt, settings.printer.address, settings));
      }
    },
    dismissFailure: () => setState({failure: undefined}),
  };
}
