import {layOutRow, wrapIndentedText, wrapText} from './columnLayout';
import {toPrintableText} from './printableText';
import {COLUMN_COUNTS, type PaperWidthMm, type Receipt, type ReceiptBlock} from './types';

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const INITIALIZE = [ESC, 0x40];
const CANCEL_CHINESE_MODE = [FS, 0x2e];
const FEED_TO_TEAR_BAR = [ESC, 0x64, 4];
const FEED_AND_CUT = [GS, 0x56, 66, 0];

const CHARACTER_SIZES = {normal: 0x00, doubleHeight: 0x01, double: 0x11};

interface Paragraph {
  lines: string[];
  isCentered?: boolean;
  isBold?: boolean;
  size?: keyof typeof CHARACTER_SIZES;
}

function layOutBlock(block: ReceiptBlock, columnCount: number): Paragraph {
  switch (block.kind) {
    case 'divider':
      return {lines: ['-'.repeat(columnCount)]};
    case 'stamp': {
      const lines = wrapText(toPrintableText(`*** ${block.text} ***`), columnCount);
      return {lines, isCentered: true, isBold: true};
    }
    case 'text': {
      const text = toPrintableText(block.text);
      if (block.style === 'heading') {
        const lines = wrapText(text, columnCount / 2);
        return {lines, isCentered: true, isBold: true, size: 'double'};
      }
      const lines = wrapText(text, columnCount);
      return {lines, isCentered: true, isBold: block.style === 'title'};
    }
    case 'row': {
      const label = toPrintableText(block.label);
      const value = toPrintableText(block.value);
      if (block.style === 'detail') {
        return {lines: wrapIndentedText(`${label} ${value}`, columnCount)};
      }
      const lines = layOutRow(label, value, columnCount);
      return block.style === 'strong' ? {lines, isBold: true, size: 'doubleHeight'} : {lines};
    }
  }
}

function encodeParagraph({lines, isCentered, isBold, size = 'normal'}: Paragraph): number[] {
  const selectAlignment = [ESC, 0x61, isCentered ? 1 : 0];
  const selectEmphasis = [ESC, 0x45, isBold ? 1 : 0];
  const selectSize = [GS, 0x21, CHARACTER_SIZES[size]];
  const text = lines.flatMap(line => [...Array.from(line, letter => letter.charCodeAt(0)), LF]);
  return [...selectAlignment, ...selectEmphasis, ...selectSize, ...text];
}

/** Returns the ESC/POS commands that print `receipt`. */
export function encodeEscPos(receipt: Receipt, paperWidthMm: PaperWidthMm): Uint8Array {
  const paragraphs = receipt.blocks.map(block => layOutBlock(block, COLUMN_COUNTS[paperWidthMm]));
  return Uint8Array.from([
    ...INITIALIZE,
    ...CANCEL_CHINESE_MODE,
    ...paragraphs.flatMap(encodeParagraph),
    ...FEED_TO_TEAR_BAR,
    // A 58 mm printer rarely has a cutter, and may print the command as text.
    ...(paperWidthMm === 80 ? FEED_AND_CUT : []),
  ]);
}
