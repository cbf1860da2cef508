import fc from 'fast-check';
import {MAX_QUANTITY_THOUSANDTHS} from './limits';
import {formatQuantityInput, parseQuantity} from './quantity';

test.each([
  ['0,75', 'kg', 'id-ID', 750],
  ['0.75', 'kg', 'id-ID', 750],
  ['0.250', 'kg', 'id-ID', 250],
  ['1,005', 'kg', 'id-ID', 1005],
  ['1.005', 'kg', 'en-US', 1005],
  ['1.200', 'pcs', 'id-ID', 1_200_000],
  ['9999', 'pcs', 'id-ID', 9_999_000],
])('parses %j %s in %s as %d thousandths', (text, unitLabel, locale, expected) => {
  expect(parseQuantity(text, unitLabel, locale)).toEqual({value: expected});
});

test.each([
  ['0', 'kg', 'notPositive'],
  ['-1', 'pcs', 'notPositive'],
  ['10000', 'pcs', 'tooLarge'],
  ['1,5', 'pcs', 'notWhole'],
  ['0,0005', 'kg', 'tooManyDecimals'],
  ['1.005', 'kg', 'ambiguous'],
])('refuses %j %s in id-ID as %s', (text, unitLabel, expected) => {
  expect(parseQuantity(text, unitLabel, 'id-ID')).toEqual({error: expected});
});

test('parses back every editable weight', () => {
  const quantities = fc.integer({min: 1, max: MAX_QUANTITY_THOUSANDTHS});
  fc.assert(
    fc.property(quantities, fc.constantFrom('id-ID', 'en-US'), (quantity, locale) => {
      const text = formatQuantityInput(quantity, locale);
      expect(parseQuantity(text, 'kg', locale)).toEqual({value: quantity});
    }),
    {seed: 1, numRuns: 2000},
  );
});
