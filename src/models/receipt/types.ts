/**
 * `title` is the store's name and `heading` the order number. Text and stamps are centred. A row
 * has its label on the left and its value on the right; a `detail` row belongs to the row above.
 */
export type ReceiptBlock =
  | {kind: 'text'; style: 'title' | 'heading' | 'caption'; text: string}
  | {kind: 'stamp'; tone: 'neutral' | 'danger'; text: string}
  | {kind: 'row'; style: 'body' | 'strong' | 'detail'; label: string; value: string}
  | {kind: 'divider'};

export type ReceiptRow = Extract<ReceiptBlock, {kind: 'row'}>;

/** Translated and formatted content, which the preview, the PDF and the printer each lay out. */
export interface Receipt {
  /** Names the receipt in messages and in the PDF's file name, such as "Order 49". */
  name: string;
  blocks: ReceiptBlock[];
}

export type PaperWidthMm = 58 | 80;

/** Characters a line in the printer's default font. */
export const COLUMN_COUNTS: Record<PaperWidthMm, number> = {58: 32, 80: 48};
