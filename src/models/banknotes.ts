import type {MoneyFormat} from './money';

const SUGGESTION_COUNT = 3;

/** A note is too small to be suggested when the total takes more than this many of it. */
const MAX_NOTE_COUNT = 20;

/** The denominations that customers round up to, in major units and ascending order. */
const BANKNOTES_BY_CURRENCY: Record<string, number[]> = {
  AUD: [5, 10, 20, 50, 100],
  EUR: [5, 10, 20, 50, 100],
  GBP: [5, 10, 20, 50],
  IDR: [5000, 10_000, 20_000, 50_000, 100_000],
  INR: [10, 20, 50, 100, 200, 500],
  JPY: [500, 1000, 5000, 10_000],
  MYR: [1, 5, 10, 20, 50, 100],
  PHP: [20, 50, 100, 200, 500, 1000],
  SGD: [2, 5, 10, 50, 100],
  THB: [20, 50, 100, 500, 1000],
  USD: [1, 5, 10, 20, 50, 100],
  VND: [10_000, 20_000, 50_000, 100_000, 200_000, 500_000],
};

const DEFAULT_BANKNOTES = [1, 10, 100, 1000, 10_000, 100_000].flatMap(power => [
  power,
  2 * power,
  5 * power,
]);

/** Returns up to three amounts above `total` that a customer is likely to hand over, in minor units. */
export function suggestCashAmounts(
  total: number,
  {currency, currencyExponent}: MoneyFormat,
): number[] {
  const banknotes = (BANKNOTES_BY_CURRENCY[currency] ?? DEFAULT_BANKNOTES).map(
    banknote => banknote * 10 ** currencyExponent,
  );
  const roundedAmounts = banknotes
    .filter(banknote => banknote * MAX_NOTE_COUNT >= total || banknote === banknotes.at(-1))
    .map(banknote => Math.ceil(total / banknote) * banknote);
  // Three notes of 20 are unlikely for a total that one note of 50 covers.
  const amounts = roundedAmounts.filter(
    (amount, index) =>
      amount > total && roundedAmounts.slice(index + 1).every(other => other > amount),
  );
  // The smallest single note that covers the total is the likeliest, so it is always offered.
  const singleNotes = amounts.filter(amount => banknotes.includes(amount));
  const combinations = amounts.filter(amount => !banknotes.includes(amount));
  return [...combinations.slice(0, SUGGESTION_COUNT - 1), ...singleNotes].slice(
    0,
    SUGGESTION_COUNT,
  );
}
