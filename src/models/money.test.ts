import fc from 'fast-check';
import vectors from '../../test-vectors/money.json';
import {MAX_AMOUNT, MAX_QUANTITY_THOUSANDTHS, MAX_UNIT_PRICE} from './limits';
import {
  calculateLineTotal,
  calculatePercentDiscount,
  formatAmount,
  formatAmountInput,
  formatMoney,
  parseAmount,
} from './money';

const RUPIAH = {currency: 'IDR', currencyExponent: 0, locale: 'id-ID'};
const DOLLAR = {currency: 'USD', currencyExponent: 2, locale: 'en-US'};
const EURO = {currency: 'EUR', currencyExponent: 2, locale: 'de-DE'};
const FRENCH_EURO = {...EURO, locale: 'fr-FR'};
const RUPEE = {currency: 'INR', currencyExponent: 2, locale: 'en-IN'};
const PROPERTY_OPTIONS = {seed: 1, numRuns: 2000};

test.each(vectors.lineTotals)(
  'line total of $quantityThousandths thousandths at $unitPrice is $expected',
  ({unitPrice, quantityThousandths, expected}) => {
    expect(calculateLineTotal(unitPrice, quantityThousandths)).toBe(expected);
  },
);

test.each(vectors.percentDiscounts)(
  '$basisPoints basis points of $subtotal is $expected',
  ({subtotal, basisPoints, expected}) => {
    expect(calculatePercentDiscount(subtotal, basisPoints)).toBe(expected);
  },
);

test('line totals equal arbitrary-precision arithmetic', () => {
  fc.assert(
    fc.property(fc.nat(MAX_UNIT_PRICE), fc.nat(MAX_QUANTITY_THOUSANDTHS), (price, quantity) => {
      const expected = (BigInt(price) * BigInt(quantity) + 500n) / 1000n;
      expect(calculateLineTotal(price, quantity)).toBe(Number(expected));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [41_000, RUPIAH, 'Rp41.000'],
  [41_000, {...RUPIAH, locale: 'en-US'}, 'Rp41,000'],
  [1240, EURO, '12,40\u00a0€'],
  [-5, DOLLAR, '-$0.05'],
])('formats %d in %j as %s', (amount, format, expected) => {
  expect(formatMoney(amount, format)).toBe(expected);
});

test.each([
  ['50.000', RUPIAH, 50_000],
  ['50,000', RUPIAH, 50_000],
  ['Rp. 18.000,-', RUPIAH, 18_000],
  ['rp 1.250.000', RUPIAH, 1_250_000],
  ['5000.00', RUPIAH, 5000],
  [' 12 000 ', RUPIAH, 12_000],
  ['-2.000', RUPIAH, -2000],
  ['12,40', EURO, 1240],
  ['12.4', EURO, 1240],
  ['1.234', EURO, 123_400],
  ['$1,234.5', DOLLAR, 123_450],
  ['.5', DOLLAR, 50],
  ['7.', DOLLAR, 700],
])('parses %j in %j as %d', (text, format, expected) => {
  expect(parseAmount(text, format)).toEqual({value: expected});
});

test.each([
  ['', RUPIAH, 'empty'],
  ['8k', RUPIAH, 'invalid'],
  ['1.00.0', RUPIAH, 'invalid'],
  ['1e5', RUPIAH, 'invalid'],
  ['12,5', RUPIAH, 'tooManyDecimals'],
  ['5.000', DOLLAR, 'ambiguous'],
  ['99999999999999999', RUPIAH, 'tooLarge'],
])('refuses %j in %j as %s', (text, format, expected) => {
  expect(parseAmount(text, format)).toEqual({error: expected});
});

test.each([formatMoney, formatAmount, formatAmountInput])('parses back what %p writes', format => {
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}));
  const moneyFormats = fc.constantFrom(RUPIAH, DOLLAR, EURO, FRENCH_EURO, RUPEE);
  fc.assert(
    fc.property(amounts, moneyFormats, (amount, moneyFormat) => {
      expect(parseAmount(format(amount, moneyFormat), moneyFormat)).toEqual({value: amount});
    }),
    PROPERTY_OPTIONS,
  );
});
