import {calculateProfit, createProductDraft, validateProduct} from './product';

const createDraft = (fields = {}) =>
  createProductDraft({id: 'tea', name: 'Tea', price: 5000, ...fields});
const createVariant = (priceDelta = 0) => ({
  id: 'variant',
  name: 'Small',
  priceDelta,
  tracksStock: false,
});

test.each([
  [5000, 1500, {amount: 3500, percent: 70}],
  [4000, 5000, {amount: -1000, percent: -25}],
  [0, 500, {amount: -500, percent: 0}],
])('the profit at price %i and cost %i is %j', (price, cost, expected) => {
  expect(calculateProfit(price, cost)).toEqual(expected);
});

test('cleans the name', () => {
  expect(validateProduct(createDraft({name: ' Es \n Teh '})).name).toBe('Es Teh');
});

test.each([
  ['a blank name', {name: ' '}, 'invalidName'],
  ['a name of 81 characters', {name: 'x'.repeat(81)}, 'invalidName'],
  ['a negative price', {price: -1}, 'invalidPrice'],
  ['a cost past the limit', {cost: 900_000_001}, 'invalidPrice'],
  ['a variant with a negative unit price', {variants: [createVariant(-5001)]}, 'invalidPrice'],
  ['51 variants', {variants: Array(51).fill(createVariant())}, 'variantLimit'],
])('refuses %s', (_, fields, code) => {
  expect(() => validateProduct(createDraft(fields))).toThrow(expect.objectContaining({code}));
});
