import {formatPrintout, interpretEscPos} from '../../../dev/printer/interpretEscPos';
import {
  createSampleLine,
  createSampleSale,
  FULL_SAMPLE_SALE,
  SAMPLE_RECEIPT_CONTEXT as context,
} from '../../../dev/printer/sampleSale';
import {encodeEscPos} from './escPos';
import {buildKitchenTicket} from './kitchenTicket';
import {buildSaleReceipt} from './saleReceipt';
import {buildTestPage} from './testPage';
import {COLUMN_COUNTS} from './types';

const TEA_LINES = [createSampleLine('Es Teh', 5000)];

function printOnPaper(receipt, paperWidthMm = 58) {
  const columnCount = COLUMN_COUNTS[paperWidthMm];
  const [printout] = interpretEscPos([...encodeEscPos(receipt, paperWidthMm)], columnCount);
  return formatPrintout(printout, columnCount)
    .map(line => `|${line.padEnd(columnCount)}|`)
    .join('\n');
}

test.each([58, 80])('prints a sale on %i mm paper', paperWidthMm => {
  expect(printOnPaper(buildSaleReceipt(FULL_SAMPLE_SALE, context), paperWidthMm)).toMatchSnapshot();
});

test('prints a kitchen ticket without prices', () => {
  expect(printOnPaper(buildKitchenTicket(FULL_SAMPLE_SALE, context))).toMatchSnapshot();
});

test('prints a test page', () => {
  expect(printOnPaper(buildTestPage(58, context))).toMatchSnapshot();
});

test('marks a reprint as a copy', () => {
  const receipt = buildSaleReceipt(createSampleSale(TEA_LINES), context, {isCopy: true});

  expect(printOnPaper(receipt)).toContain('*** COPY ***');
});

test('marks a voided sale', () => {
  const sale = createSampleSale(TEA_LINES, {void: {reason: 'Wrong order'}});

  expect(printOnPaper(buildSaleReceipt(sale, context))).toContain('*** VOIDED ***');
});

test('shows no discount beyond the subtotal', () => {
  const sale = {...createSampleSale(TEA_LINES), discount: 9000, total: 0};

  expect(printOnPaper(buildSaleReceipt(sale, context))).toMatch(/Discount +-5\.000/);
});

test('ends with the payment when the store has no footer', () => {
  const store = {...context.store, receiptFooter: ' '};

  const {blocks} = buildSaleReceipt(createSampleSale(TEA_LINES), {...context, store});

  expect(blocks.at(-1)).toMatchObject({label: 'Change', value: '0'});
});
