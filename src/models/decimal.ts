export type DecimalError = 'empty' | 'invalid' | 'tooManyDecimals' | 'ambiguous' | 'tooLarge';

export type ParseResult<Failure extends string = DecimalError> =
  {value: number; error?: undefined} | {value?: undefined; error: Failure};

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Uses English for a locale that is malformed, or that this phone writes in other digits. */
function createNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  try {
    const numberFormat = new Intl.NumberFormat(locale, {...options, numberingSystem: 'latn'});
    // Hermes on iOS accepts `numberingSystem` and ignores it.
    return numberFormat.format(1).includes('1')
      ? numberFormat
      : new Intl.NumberFormat('en', options);
  } catch {
    return new Intl.NumberFormat('en', options);
  }
}

/** Returns a cached formatter, because constructing one takes milliseconds on Android. */
export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = createNumberFormat(locale, options);
    numberFormats.set(key, numberFormat);
  }
  return numberFormat;
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return getNumberFormat(locale, {}).format(1.5).includes(',') ? ',' : '.';
}

/** Matches thousands groups, and the two-digit groups of India: `1.234.567`, `12,34,567`. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:([., '’])(?:\d{2,3}\1)*\d{3})$/;

function scaleDigits(integerText: string, fractionText: string, digitCount: number): ParseResult {
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_DIGITS.test(integerText);
  if (!isIntegerValid || !/^\d*$/.test(fractionText) || integerText + fractionText === '') {
    return {error: 'invalid'};
  }
  if (/[1-9]/.test(fractionText.slice(digitCount))) {
    return {error: 'tooManyDecimals'};
  }
  const scaledFraction = fractionText.slice(0, digitCount).padEnd(digitCount, '0');
  const value = Number(integerText.replace(/\D/g, '') + scaledFraction);
  return Number.isSafeInteger(value) ? {value} : {error: 'tooLarge'};
}

/** Parses text such as `1.005` or `50,000`, whose one separator could have either role. */
function parseSingleGroup(text: string, digitCount: number, locale: string): ParseResult {
  const [integerText = '', fractionText] = text.split(getDecimalSeparator(locale));
  if (digitCount > 0 && fractionText !== undefined) {
    const isMistypedGroup = digitCount < 3;
    return isMistypedGroup
      ? {error: 'ambiguous'}
      : scaleDigits(integerText, fractionText, digitCount);
  }
  return digitCount < 3 ? scaleDigits(text, '', digitCount) : {error: 'ambiguous'};
}

function parseUnsigned(text: string, digitCount: number, locale: string): ParseResult {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return parseSingleGroup(text, digitCount, locale);
  }
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const hasFraction =
    separatorIndex >= 0 && text.indexOf(text.charAt(separatorIndex)) === separatorIndex;
  return hasFraction
    ? scaleDigits(text.slice(0, separatorIndex), text.slice(separatorIndex + 1), digitCount)
    : scaleDigits(text, '', digitCount);
}

/**
 * Parses a typed number into an integer scaled by 10^`digitCount`. Either `.` or `,` can be the
 * decimal or the group separator; `locale` decides only where the text allows both readings.
 */
export function parseDecimal(text: string, digitCount: number, locale: string): ParseResult {
  const trimmedText = text.replace(/\s+/g, ' ').trim();
  if (trimmedText === '') {
    return {error: 'empty'};
  }
  const result = parseUnsigned(trimmedText.replace(/^[-−+] ?/, ''), digitCount, locale);
  return result.value && /^[-−]/.test(trimmedText) ? {value: -result.value} : result;
}

/** Formats a scaled integer for a text field: no groups, and no trailing zeros unless padded. */
export function formatDecimalInput(
  value: number,
  digitCount: number,
  locale: string,
  isPadded = false,
): string {
  const digits = String(Math.abs(value)).padStart(digitCount + 1, '0');
  const integerText = digits.slice(0, digits.length - digitCount);
  const paddedFraction = digits.slice(digits.length - digitCount);
  const fractionText = isPadded ? paddedFraction : paddedFraction.replace(/0+$/, '');
  const sign = value < 0 ? '-' : '';
  return sign + integerText + (fractionText && getDecimalSeparator(locale) + fractionText);
}
