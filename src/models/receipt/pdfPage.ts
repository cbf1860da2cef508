import {layOutRow, wrapIndentedText, wrapText} from './columnLayout';
import type {Receipt, ReceiptBlock} from './types';

export interface PdfPage {
  html: string;
  widthPoints: number;
  heightPoints: number;
}

const PAGE_WIDTH_POINTS = 227; // 80 mm
const PAGE_PADDING_POINTS = 14;
const BLOCK_PADDING_POINTS = 1.5;
const LINE_HEIGHT_EMS = 1.3;
const FONT_SIZES_POINTS = {
  title: 12,
  heading: 14,
  caption: 8,
  stamp: 10,
  body: 9,
  strong: 11,
  detail: 8,
  divider: 7,
};

// The renderer needs the page height before layout, so it is estimated from a wide average
// character. The margin covers WebKit, which prints CSS points about 7% larger than Chromium.
const CHARACTER_WIDTH_EMS = 0.62;
const HEIGHT_MARGIN_FACTOR = 1.07;
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7a3\uff00-\uff60]/g;

const STYLE_SHEET = `
  @page { margin: 0 }
  body { margin: 0; padding: ${PAGE_PADDING_POINTS}pt; color: #0f172a; background: #fff;
    font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
    line-height: ${LINE_HEIGHT_EMS}; white-space: pre-line; word-break: break-word;
    -webkit-text-size-adjust: none }
  div { padding: ${BLOCK_PADDING_POINTS}pt 0 }
  .text, .stamp { text-align: center }
  .title, .heading, .stamp, .strong { font-weight: 700 }
  .caption, .detail { color: #475569 }
  .danger { color: #be123c }
  .row { display: flex; justify-content: space-between }
  .detail { padding-left: 9pt }
  .value { flex: none; max-width: 70%; margin-left: 6pt; text-align: right }
  hr { margin: ${LINE_HEIGHT_EMS / 2}em 0; border: 0; border-top: 0.5pt dashed #94a3b8 }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function getFontSizePoints(block: ReceiptBlock): number {
  return FONT_SIZES_POINTS['style' in block ? block.style : block.kind];
}

function renderBlock(block: ReceiptBlock): string {
  const wrapInDiv = (classNames: string, content: string) =>
    `<div class="${classNames}" style="font-size:${getFontSizePoints(block)}pt">${content}</div>`;
  switch (block.kind) {
    case 'divider':
      return wrapInDiv('divider', '<hr>');
    case 'stamp':
      return wrapInDiv(`stamp ${block.tone}`, escapeHtml(block.text));
    case 'text':
      return wrapInDiv(`text ${block.style}`, escapeHtml(block.text));
    case 'row':
      return wrapInDiv(
        `row ${block.style}`,
        `<span>${escapeHtml(block.label)}</span><span class="value">${escapeHtml(block.value)}</span>`,
      );
  }
}

function estimateLineCount(block: ReceiptBlock): number {
  const contentWidthPoints = PAGE_WIDTH_POINTS - 2 * PAGE_PADDING_POINTS;
  const characterWidthPoints = getFontSizePoints(block) * CHARACTER_WIDTH_EMS;
  const columnCount = Math.floor(contentWidthPoints / characterWidthPoints);
  const widenText = (text: string) => text.replace(FULL_WIDTH_CHARACTER, '$&$&');
  switch (block.kind) {
    case 'divider':
      return 1;
    case 'stamp':
    case 'text':
      return wrapText(widenText(block.text), columnCount).length;
    case 'row':
      return block.style === 'detail'
        ? wrapIndentedText(widenText(`${block.label} ${block.value}`), columnCount).length
        : layOutRow(widenText(block.label), widenText(block.value), columnCount).length;
  }
}

function estimateHeightPoints(block: ReceiptBlock): number {
  const lineHeightPoints = getFontSizePoints(block) * LINE_HEIGHT_EMS;
  return estimateLineCount(block) * lineHeightPoints + 2 * BLOCK_PADDING_POINTS;
}

/** Returns `receipt` as one HTML page that is as long as its content. All text is escaped. */
export function buildPdfPage(receipt: Receipt): PdfPage {
  const contentHeightPoints = receipt.blocks.reduce(
    (sum, block) => sum + estimateHeightPoints(block),
    2 * PAGE_PADDING_POINTS,
  );
  const head = `<meta charset="utf-8"><title>${escapeHtml(receipt.name)}</title><style>${STYLE_SHEET}</style>`;
  const body = receipt.blocks.map(renderBlock).join('');
  return {
    html: `<!doctype html><html><head>${head}</head><body>${body}</body></html>`,
    widthPoints: PAGE_WIDTH_POINTS,
    heightPoints: Math.ceil(contentHeightPoints * HEIGHT_MARGIN_FACTOR),
  };
}
