import {formatQuantity, isMeasured} from '../quantity';
import type {Line} from '../types';
import {createRow} from './blocks';
import type {ReceiptBlock} from './types';

/** Returns `2 × Mie Ayam (Large)`, or `0,25 kg Kerupuk` for a weight or length. */
export function formatLineLabel(line: Line, locale: string): string {
  const quantity = formatQuantity(line.quantityThousandths, locale);
  const name = line.variantName ? `${line.name} (${line.variantName})` : line.name;
  return `${quantity} ${isMeasured(line.unitLabel) ? line.unitLabel : '×'} ${name}`;
}

/** Returns a row for the line's modifiers and one for its note, where it has them. */
export function buildLineDetails(line: Line): ReceiptBlock[] {
  return [line.modifierNames?.join(', '), line.note].flatMap(text =>
    text ? [createRow('detail', text)] : [],
  );
}
