import {createTestSale} from '../../dev/testing/sales';
import {addLineToProductTotals, addSaleToDayTotals, createDayTotals} from './daySummary';

const SPLIT_PAYMENT = [
  {method: 'cash', amount: 4000, cashReceived: 5000},
  {method: 'ewallet', amount: 6000},
];

function summarizeSale(sale) {
  const totals = createDayTotals();
  addSaleToDayTotals(totals, sale, 1);
  return totals;
}

test('counts a split payment as one sale, with each part under its method', () => {
  expect(summarizeSale(createTestSale({transactions: SPLIT_PAYMENT}))).toMatchObject({
    revenue: 10_000,
    saleCount: 1,
    cashTaken: 4000,
    byMethod: {cash: {revenue: 4000}, ewallet: {revenue: 6000}},
  });
});

test('leaves a voided sale out of revenue, but not out of the cash taken', () => {
  expect(summarizeSale(createTestSale({void: {reason: 'Wrong item'}}))).toMatchObject({
    revenue: 0,
    saleCount: 0,
    voidCount: 1,
    voidTotal: 10_000,
    cashTaken: 10_000,
  });
});

test('counts a discount above the subtotal only as far as it applied', () => {
  expect(
    summarizeSale(createTestSale({total: 0, subtotal: 5000, discount: 8000})).discountTotal,
  ).toBe(5000);
});

test('counts a sale as paid twice only until it is voided', () => {
  const sale = createTestSale({isPaidTwice: true});

  expect(summarizeSale(sale).paidTwiceCount).toBe(1);
  expect(summarizeSale({...sale, void: {reason: 'Paid twice'}}).paidTwiceCount).toBe(0);
});

test('subtracting a sale restores the empty totals', () => {
  const sale = createTestSale({transactions: SPLIT_PAYMENT, isPaidTwice: true});
  const totals = summarizeSale(sale);

  addSaleToDayTotals(totals, sale, -1);

  expect(totals).toEqual(createDayTotals());
});

test('drops a product whose only line is subtracted', () => {
  const [line] = createTestSale().lines;
  const totalsByKey = {};
  addLineToProductTotals(totalsByKey, line, 1);

  addLineToProductTotals(totalsByKey, line, -1);

  expect(totalsByKey).toEqual({});
});
