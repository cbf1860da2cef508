import {
  calculateRevenueUntil,
  calculateTrendPercent,
  findLowestStock,
  listTopProducts,
} from './dashboard';

const createTotals = (name, quantity) => ({name, quantityThousandths: quantity * 1000, revenue: 0});
const listNames = (totalsByKey, productsById = {}) =>
  listTopProducts(totalsByKey, productsById).map(product => product.name);

test('ranks the five best sellers by quantity', () => {
  const totalsByKey = Object.fromEntries(
    [...'abcdef'].map((name, index) => [name, createTotals(name, index + 1)]),
  );

  expect(listNames(totalsByKey)).toEqual([...'fedcb']);
});

test('ranks 500 g below two dishes', () => {
  const totalsByKey = {a: createTotals('Crackers', 500), b: createTotals('Noodles', 2)};

  expect(listNames(totalsByKey, {a: {name: 'Crackers', unitLabel: 'g'}})).toEqual([
    'Noodles',
    'Crackers',
  ]);
});

test('names a best seller as the catalog does now', () => {
  expect(listNames({a: createTotals('Tea', 1)}, {a: {name: 'Iced Tea'}})).toEqual(['Iced Tea']);
});

test('does not rank custom amounts', () => {
  expect(listNames({custom: createTotals('Delivery', 9)})).toEqual([]);
});

test("revenue until 00:30 includes a night market's evening and half of that hour", () => {
  const byHour = {'22': {revenue: 20_000}, '00': {revenue: 8000}, '02': {revenue: 5000}};

  expect(calculateRevenueUntil({byHour}, new Date('2027-01-10T00:30:00Z'), 4)).toBe(24_000);
});

test.each([
  [112, 100, 12],
  [50, 100, -50],
  [100, 0, undefined],
])('the trend of %i against %i is %s', (revenue, previousRevenue, expectedPercent) => {
  expect(calculateTrendPercent(revenue, previousRevenue)).toBe(expectedPercent);
});

test('the lowest stock is named after its variant', () => {
  const product = {
    id: 'tea',
    name: 'Tea',
    tracksStock: true,
    variants: [{id: 'large', name: 'Large', tracksStock: true}],
  };

  expect(findLowestStock(product, {tea: 40_000, large: 1000})).toEqual({
    name: 'Tea, Large',
    quantityThousandths: 1000,
  });
});

test("the lowest stock is not the product's empty level that no sale draws on", () => {
  const product = {
    id: 'tea',
    name: 'Tea',
    tracksStock: true,
    variants: [{id: 'large', name: 'Large', tracksStock: true}],
  };

  expect(findLowestStock(product, {large: 2000})).toEqual({
    name: 'Tea, Large',
    quantityThousandths: 2000,
  });
});
