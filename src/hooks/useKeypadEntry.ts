import {useState} from 'react';

import {formatDecimalInput, getDecimalSeparator} from '../models/decimal';

interface KeypadEntryOptions {
  /** The number of decimals: the currency's exponent, or 3 for a weight. */
  digitCount: number;
  locale: string;
  /** A key that would exceed it is ignored. Values are scaled by 10^`digitCount`. */
  maxValue: number;
  initialValue?: number;
}

/** Holds a number typed on the `Keypad`. The first key replaces an initial or a set value. */
export function useKeypadEntry({
  digitCount,
  locale,
  maxValue,
  initialValue = 0,
}: KeypadEntryOptions) {
  const separator = getDecimalSeparator(locale);
  const createPreset = (value: number) => ({
    text: formatDecimalInput(value, digitCount, locale),
    isPreset: true,
  });
  const [entry, setEntry] = useState(() => createPreset(initialValue));

  function parseText(text: string): number {
    const [integerText = '', fractionText = ''] = text.split(separator);
    return Number(integerText + fractionText.padEnd(digitCount, '0'));
  }

  function appendKey(key: string) {
    setEntry(current => {
      const text = ((current.isPreset ? '0' : current.text) + key).replace(/^0+(?=\d)/, '');
      const [, fractionText = '', ...extraParts] = text.split(separator);
      const isValid =
        extraParts.length === 0 && fractionText.length <= digitCount && parseText(text) <= maxValue;
      return isValid ? {text, isPreset: false} : current;
    });
  }

  return {
    value: parseText(entry.text),
    /** What was typed, without group separators: `0,2`. */
    text: entry.text,
    setValue: (value: number) => setEntry(createPreset(value)),
    keypadProps: {
      extraKey: digitCount > 0 ? separator : '000',
      onKey: appendKey,
      onBackspace: () => setEntry(({text}) => ({text: text.slice(0, -1) || '0', isPreset: false})),
      onClear: () => setEntry(createPreset(0)),
    },
  };
}
