import {utils, write, type CellObject} from 'xlsx';
import type {ExportRow} from './rows';

const SHEET_NAME = 'Transactions';
const DATE_FORMAT = 'yyyy-mm-dd';
const COLUMN_WIDTHS = {date: 12, number: 10, items: 60, total: 16, method: 12, status: 12};

/** A reader decodes `_x0041_` as `A`, and `xlsx` does not escape that sequence. */
function createTextCell(text: string): CellObject {
  return {t: 's', v: text.replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_')};
}

/** Returns the .xlsx file as base64. Import this module on demand: `xlsx` is slow to evaluate. */
export function writeWorkbook(rows: ExportRow[], currencyExponent: number): string {
  const amountFormat = currencyExponent > 0 ? `#,##0.${'0'.repeat(currencyExponent)}` : '#,##0';
  const sheet = utils.aoa_to_sheet([
    Object.keys(COLUMN_WIDTHS),
    ...rows.map((row): CellObject[] => [
      {t: 'n', v: row.dateSerial, z: DATE_FORMAT},
      createTextCell(row.number),
      createTextCell(row.items),
      {t: 'n', v: row.total, z: amountFormat},
      createTextCell(row.method),
      createTextCell(row.status),
    ]),
  ]);
  sheet['!cols'] = Object.values(COLUMN_WIDTHS).map(width => ({width}));
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, SHEET_NAME);
  // Without `bookSST`, text is stored with the cell type of a formula's result.
  return write(workbook, {type: 'base64', bookType: 'xlsx', bookSST: true, compression: true});
}
