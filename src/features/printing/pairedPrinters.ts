import type {PairedPrinter, PrinterAccess, PrinterPort} from '../../services/types';

export type PrinterLookup =
  | {status: 'listed'; printers: PairedPrinter[]}
  | {status: Exclude<PrinterAccess, 'granted'>}
  | {status: 'failed'};

export async function lookUpPrinters(printer: PrinterPort): Promise<PrinterLookup> {
  try {
    const access = await printer.requestAccess();
    return access === 'granted'
      ? {status: 'listed', printers: await printer.listPaired()}
      : {status: access};
  } catch {
    return {status: 'failed'};
  }
}
