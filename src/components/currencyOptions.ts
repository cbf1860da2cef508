const CURRENCY_SIGNS: Record<string, string> = {
  IDR: 'Rp',
  AED: 'د.إ',
  AUD: '$',
  BDT: '৳',
  BND: '$',
  BRL: 'R$',
  CAD: '$',
  CHF: 'Fr.',
  CNY: '¥',
  EGP: 'E£',
  EUR: '€',
  GBP: '£',
  HKD: '$',
  INR: '₹',
  JPY: '¥',
  KES: 'KSh',
  KHR: '៛',
  KRW: '₩',
  MXN: '$',
  MYR: 'RM',
  NGN: '₦',
  NZD: '$',
  PHP: '₱',
  PKR: 'Rs',
  SAR: 'SR',
  SGD: '$',
  THB: '฿',
  TRY: '₺',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
  ZAR: 'R',
};

/** Returns the options of a currency picker, with `firstCurrency` first even when it is uncommon. */
export function listCurrencyOptions(firstCurrency: string) {
  const currencies = new Set([firstCurrency, ...Object.keys(CURRENCY_SIGNS)]);
  return [...currencies].map(value => ({
    value,
    label: CURRENCY_SIGNS[value] ? `${value} · ${CURRENCY_SIGNS[value]}` : value,
  }));
}
