import {suggestCashAmounts} from './banknotes';

test.each([
  ['IDR', 0, 41_000, [45_000, 50_000, 100_000]],
  ['IDR', 0, 12_000, [15_000, 20_000, 50_000]],
  ['IDR', 0, 21_000, [25_000, 30_000, 50_000]],
  ['IDR', 0, 5000, [10_000, 20_000, 50_000]],
  ['IDR', 0, 100_000, []],
  ['IDR', 0, 2_340_000, [2_400_000]],
  ['EUR', 2, 1240, [1500, 2000, 5000]],
  ['USD', 2, 1235, [1300, 1500, 2000]],
  ['KES', 2, 34_000, [35_000, 40_000, 50_000]],
])(
  'in %s with exponent %i, a total of %i suggests %j',
  (currency, currencyExponent, total, expected) => {
    expect(suggestCashAmounts(total, {currency, currencyExponent, locale: 'en'})).toEqual(expected);
  },
);
