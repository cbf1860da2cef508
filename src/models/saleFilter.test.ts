import {createTestSale} from '../../dev/testing/sales';
import {toSaleEntry} from './sale';
import {createSaleFilter, filterSaleEntries} from './saleFilter';

const ENTRIES = [
  createTestSale({id: 'first', number: 12, deviceLetter: 'A', name: 'Café table'}),
  createTestSale({id: 'second', number: 12, deviceLetter: 'B', isPaidTwice: true}),
  createTestSale({
    id: 'third',
    number: 120,
    transactions: [
      {method: 'cash', amount: 1000},
      {method: 'receivable', amount: 9000, customerName: 'Pak Budi'},
    ],
  }),
].map(toSaleEntry);

test.each([
  ['all', '  ', ['first', 'second', 'third']],
  ['all', '12', ['first', 'second']],
  ['all', '#b 12', ['second']],
  ['all', 'pak  BUDI', ['third']],
  ['all', 'cafe', ['first']],
  ['receivable', '', ['third']],
  ['receivable', '12', []],
  ['paidTwice', '', ['second']],
])('kind %s with search "%s" matches %j', (kind, searchText, expectedIds) => {
  const entries = filterSaleEntries(ENTRIES, createSaleFilter(kind, searchText));

  expect(entries.map(entry => entry.id)).toEqual(expectedIds);
});
