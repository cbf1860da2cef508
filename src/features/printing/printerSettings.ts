import type {PaperWidthMm} from '../../models/receipt/types';
import type {KeyValueDatabase, PairedPrinter} from '../../services/types';

/** These belong to the phone, not to the store, and are never synced. */
export interface PrinterSettings {
  printer?: PairedPrinter;
  paperWidthMm: PaperWidthMm;
  printsAutomatically: boolean;
}

export const PRINTER_DATABASE_NAME = 'printer';
export const DEFAULT_PRINTER_SETTINGS: PrinterSettings = {
  paperWidthMm: 58,
  printsAutomatically: false,
};

const SETTINGS_KEY = 'settings';

export async function readPrinterSettings(database: KeyValueDatabase): Promise<PrinterSettings> {
  const values = await database.getMany([SETTINGS_KEY]);
  return {...DEFAULT_PRINTER_SETTINGS, ...JSON.parse(values[SETTINGS_KEY] ?? '{}')};
}

export function writePrinterSettings(
  database: KeyValueDatabase,
  settings: PrinterSettings,
): Promise<void> {
  return database.setMany({[SETTINGS_KEY]: JSON.stringify(settings)});
}
