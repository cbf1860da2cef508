import {countDays} from '../businessDate';
import {formatOrderNumber} from '../order';
import {THOUSANDTHS_PER_UNIT} from '../quantity';
import {compareSalesOldestFirst} from '../sale';
import type {Line, Sale} from '../types';

/** Counts UTF-16 code units, and stays below a cell's limit of 32,767. */
const MAX_ITEMS_LENGTH = 32_000;
const ITEM_SEPARATOR = '; ';
/** The date whose spreadsheet serial number is 1. */
const FIRST_SERIAL_DATE = '1899-12-31';

/** One transaction. `dateSerial` is the sale's business date, and `total` is in major units. */
export interface ExportRow {
  dateSerial: number;
  number: string;
  items: string;
  total: number;
  method: string;
  status: 'completed' | 'voided';
}

/** Returns `2 × Noodles (Large, Egg)` or `0.25 kg × Crackers`. */
function formatItem(line: Line): string {
  const unit = line.unitLabel ? ` ${line.unitLabel}` : '';
  const item = `${line.quantityThousandths / THOUSANDTHS_PER_UNIT}${unit} × ${line.name}`;
  const options = [...(line.variantName ? [line.variantName] : []), ...(line.modifierNames ?? [])];
  return options.length > 0 ? `${item} (${options.join(', ')})` : item;
}

/** Joins the lines that fit in a cell, and ends with an ellipsis if some do not. */
function formatItems(lines: Line[]): string {
  const items = [];
  let length = 0;
  for (const item of lines.map(formatItem)) {
    length += item.length + ITEM_SEPARATOR.length;
    if (length > MAX_ITEMS_LENGTH) {
      items.push('…');
      break;
    }
    items.push(item);
  }
  return items.join(ITEM_SEPARATOR);
}

/** Returns a row for each transaction, oldest first. The server's writer has the same rules. */
export function buildExportRows(sales: Sale[], currencyExponent: number): ExportRow[] {
  return [...sales].sort(compareSalesOldestFirst).flatMap(sale => {
    const saleCells = {
      dateSerial: countDays({from: FIRST_SERIAL_DATE, to: sale.businessDate}),
      number: formatOrderNumber(sale),
      items: formatItems(sale.lines),
      status: sale.void ? 'voided' : 'completed',
    } as const;
    return sale.transactions.map(({amount, method}) => ({
      ...saleCells,
      total: amount / 10 ** currencyExponent,
      method,
    }));
  });
}
