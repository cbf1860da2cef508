import {createProductDraft} from './product';
import {calculateAdjustmentDelta, getStockStatus, getTotalStock} from './stock';

function createTestProduct(fields = {}) {
  return createProductDraft({
    id: 'tea',
    name: 'Tea',
    price: 5000,
    tracksStock: true,
    lowStockThousandths: 3000,
    ...fields,
  });
}

const large = {id: 'large', name: 'Large', priceDelta: 2000, tracksStock: true};
const regular = {id: 'regular', name: 'Regular', priceDelta: 0, tracksStock: false};

test.each([
  [4000, 'available'],
  [3000, 'low'],
  [0, 'low'],
  [-1000, 'negative'],
])('a level of %i thousandths with a threshold of 3 is %s', (level, expected) => {
  expect(getStockStatus(createTestProduct(), {tea: level})).toBe(expected);
});

test('ignores the old level of a product that no longer tracks stock', () => {
  expect(getStockStatus(createTestProduct({tracksStock: false}), {tea: -1000})).toBe('untracked');
});

test('is low when one variant is, however large the total', () => {
  const product = createTestProduct({variants: [regular, large]});

  expect(getStockStatus(product, {tea: 90_000, large: 1000})).toBe('low');
});

test("ignores the product's empty level when every variant has its own stock", () => {
  expect(getStockStatus(createTestProduct({variants: [large]}), {large: 40_000})).toBe('available');
});

test("counts the product's empty level while a variant draws on it", () => {
  expect(getStockStatus(createTestProduct({variants: [regular, large]}), {large: 40_000})).toBe(
    'low',
  );
});

test('totals only the levels that are tracked', () => {
  const product = createTestProduct({variants: [regular, large]});

  expect(getTotalStock(product, {tea: 5000, regular: 7000, large: 2000})).toBe(7000);
});

test.each([
  ['add', 4000],
  ['remove', -4000],
  ['count', -6000],
])('the mode %s turns an entry of 4 at a level of 10 into a delta of %i', (mode, expected) => {
  expect(calculateAdjustmentDelta(mode, 4000, 10_000)).toBe(expected);
});
