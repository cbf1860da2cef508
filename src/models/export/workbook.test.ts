import {read, utils} from 'xlsx';
import vectors from '../../../test-vectors/export.json';
import {buildExportRows} from './rows';
import {writeWorkbook} from './workbook';

const [sampleSale] = vectors.cases[0].sales;

function writeSheet({sales, currencyExponent}) {
  const base64 = writeWorkbook(buildExportRows(sales, currencyExponent), currencyExponent);
  return read(base64, {type: 'base64', cellNF: true}).Sheets[vectors.sheetName];
}

test.each(vectors.cases)('writes the shared cells: $name', vector => {
  const cells = utils.sheet_to_json(writeSheet(vector), {header: 1});

  expect(cells).toEqual([vectors.header, ...vector.expectedRows]);
});

test.each(vectors.cases.filter(vector => vector.sales.length > 0))(
  'writes the shared number formats: $name',
  vector => {
    const sheet = writeSheet(vector);

    expect([sheet.A2.z, sheet.D2.z]).toEqual([vectors.dateFormat, vector.amountFormat]);
  },
);

test('writes a product named =1+1 as a text cell without a formula', () => {
  const lines = [{...sampleSale.lines[0], name: '=1+1'}];

  const cell = writeSheet({sales: [{...sampleSale, lines}], currencyExponent: 0}).C2;

  expect(cell).toMatchObject({t: 's', v: expect.stringContaining('=1+1')});
  expect(cell.f).toBeUndefined();
});

test('ends items past the cell limit with an ellipsis', () => {
  const name = '🍜'.repeat(80);
  const lines = Array(200).fill({name, quantityThousandths: 1000});

  const [row] = buildExportRows([{...sampleSale, lines}], 0);

  expect(row.items).toBe(`${`1 × ${name}; `.repeat(192)}…`);
});

test('orders rows by business date, then by time', () => {
  const sales = [
    {...sampleSale, number: 3, businessDate: '2027-03-05', paidAt: '2027-03-04T01:00:00Z'},
    {...sampleSale, number: 2, paidAt: '2027-03-04T06:00:00Z'},
    {...sampleSale, number: 1, paidAt: '2027-03-04T12:00:00+07:00'},
  ];

  expect(buildExportRows(sales, 0).map(row => row.number)).toEqual(['B-1', 'B-2', 'B-3']);
});
