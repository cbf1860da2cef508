import fc from 'fast-check';
import {formatPrintout, interpretEscPos} from '../../../dev/printer/interpretEscPos';
import {createRow, createStamp, createText} from './blocks';
import {encodeEscPos} from './escPos';
import {COLUMN_COUNTS} from './types';

function interpretBlocks(blocks, paperWidthMm = 58) {
  const bytes = encodeEscPos({name: 'Order 1', blocks}, paperWidthMm);
  return interpretEscPos([...bytes], COLUMN_COUNTS[paperWidthMm]);
}

const printRow = (label, value) =>
  formatPrintout(interpretBlocks([createRow('body', label, value)])[0], 32);

test('wraps a long name and ends its price in column 32', () => {
  expect(printRow('1 × Nasi Goreng Kambing Spesial Telur Dadar', '28.000')).toEqual([
    '1 x Nasi Goreng Kambing   28.000',
    'Spesial Telur Dadar',
  ]);
});

test('splits a word that is wider than its column', () => {
  expect(printRow('A'.repeat(30), '28.000')).toEqual([`${'A'.repeat(25)} 28.000`, 'AAAAA']);
});

test('puts an amount that leaves no room for the name on its own line', () => {
  expect(printRow('9.999 × Nasi Goreng', 'EUR8.999.100.000.000,00')).toEqual([
    '9.999 x Nasi Goreng',
    '         EUR8.999.100.000.000,00',
  ]);
});

test.each([
  ['Café crème', 'Cafe creme'],
  ['Bánh mì Đà Nẵng', 'Banh mi Da Nang'],
  ['A←@', 'A<-@'],
  ['Tea\x1dV\x00 large', 'Tea V large'],
  ['Tea\x1b@', 'Tea @'],
  ['Ayam 1½ porsi', 'Ayam 1 1/2 porsi'],
  ['Pedas 🌶️ banget', 'Pedas banget'],
  ['12,40\u00a0€', '12,40 EUR'],
  ['炒饭', '??'],
])('prints %j as %j', (name, expectedText) => {
  expect(printRow(name, '')).toEqual([expectedText]);
});

test('keeps the line breaks of a footer', () => {
  const [printout] = interpretBlocks([createText('caption', 'Thank you\r\n@warung')]);

  expect(printout.lines.map(line => line.text)).toEqual(['Thank you', '@warung']);
});

test.each([
  [58, false],
  [80, true],
])('on %i mm paper, feeds and sets isCut to %s', (paperWidthMm, isCut) => {
  expect(interpretBlocks([], paperWidthMm)).toEqual([{lines: [], isFed: true, isCut}]);
});

test('no text becomes a printer command or overflows the paper', () => {
  const anyText = fc.oneof(
    fc.string({unit: 'binary', size: 'medium'}),
    fc.string({unit: 'binary-ascii', size: 'medium'}),
  );
  fc.assert(
    fc.property(anyText, anyText, (text, value) => {
      const printouts = interpretBlocks([
        createText('heading', text),
        createStamp('danger', text),
        createRow('strong', text, value),
        createRow('detail', text, value),
      ]);

      expect(printouts).toMatchObject([{isFed: true, isCut: false}]);
    }),
  );
});
