import {createTestSale} from '../../dev/testing/sales';
import {toSaleEntry} from './sale';
import {combineSaleSources} from './saleList';

const recentSale = createTestSale();
const olderSale = createTestSale({businessDate: '2026-11-01'});
const recentDay = {key: '2027-01-10', revenue: 10_000, saleCount: 1};
const olderDay = {key: '2026-11-01', revenue: 30_000, saleCount: 3};
const stored = {entries: [toSaleEntry(recentSale)], days: [recentDay], hasMore: false};
const olderPage = {sales: [olderSale], days: [olderDay]};
const sources = {
  stored,
  serverPages: [olderPage],
  hasAllServerPages: true,
  windowStartDate: '2026-12-06',
};

test('counts a day that spans two server pages once', () => {
  const list = combineSaleSources({...sources, serverPages: [olderPage, olderPage]});

  expect(list.rangeTotals).toEqual({revenue: 40_000, saleCount: 4});
});

test('has no range total while server pages are missing', () => {
  expect(combineSaleSources({...sources, hasAllServerPages: false}).rangeTotals).toBeUndefined();
});

test("holds back the server's sales until the phone's days are all listed", () => {
  const list = combineSaleSources({...sources, stored: {...stored, hasMore: true}});

  expect(list.entries.map(entry => entry.id)).toEqual([recentSale.id]);
});

describe('with an unsynced void of an older sale', () => {
  const voidedEntry = toSaleEntry({...olderSale, void: {reason: 'Wrong item'}, isUnsynced: true});
  const days = [{key: olderDay.key, revenue: 0, saleCount: 0}];
  const list = combineSaleSources({
    ...sources,
    stored: {entries: [voidedEntry], days, hasMore: false},
  });

  test("lists the phone's copy of the sale", () => {
    expect(list.entries).toEqual([voidedEntry]);
  });

  test('has no total that includes that day', () => {
    expect([list.totalsByDate.get(olderDay.key), list.rangeTotals]).toEqual([undefined, undefined]);
  });
});
