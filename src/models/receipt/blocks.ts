import type {ReceiptBlock, ReceiptRow} from './types';

const DIVIDER: ReceiptBlock = {kind: 'divider'};

export function createText(style: 'title' | 'heading' | 'caption', text: string): ReceiptBlock {
  return {kind: 'text', style, text};
}

export function createStamp(tone: 'neutral' | 'danger', text: string): ReceiptBlock {
  return {kind: 'stamp', tone, text};
}

export function createRow(style: ReceiptRow['style'], label: string, value = ''): ReceiptBlock {
  return {kind: 'row', style, label, value};
}

/** Puts a divider between the sections that have blocks. */
export function joinSections(sections: ReceiptBlock[][]): ReceiptBlock[] {
  return sections
    .filter(section => section.length > 0)
    .flatMap((section, index) => (index === 0 ? section : [DIVIDER, ...section]));
}
