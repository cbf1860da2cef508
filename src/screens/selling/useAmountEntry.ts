import {useKeypadEntry} from '../../hooks/useKeypadEntry';
import {useMoneyFormat} from '../../hooks/redux';
import {MAX_AMOUNT} from '../../models/limits';

/** Holds an amount in minor units that is typed on the keypad. */
export function useAmountEntry(initialValue = 0) {
  const {currencyExponent, locale} = useMoneyFormat();
  return useKeypadEntry({digitCount: currencyExponent, locale, maxValue: MAX_AMOUNT, initialValue});
}
