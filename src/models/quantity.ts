import {formatDecimalInput, getNumberFormat, parseDecimal} from './decimal';
import type {DecimalError, ParseResult} from './decimal';
import {MAX_QUANTITY_THOUSANDTHS} from './limits';
import type {UnitLabel, UnitType} from './types';

export const THOUSANDTHS_PER_UNIT = 1000;

export const UNIT_LABELS: Record<UnitType, [UnitLabel, ...UnitLabel[]]> = {
  piece: ['pcs'],
  weight: ['kg', 'g'],
  length: ['m', 'cm'],
  width: ['m', 'cm'],
};

export type QuantityError = DecimalError | 'notWhole' | 'notPositive';

/** Returns true for weights and lengths, which take up to three decimals. */
export function isMeasured(unitLabel: UnitLabel | undefined): boolean {
  return unitLabel !== undefined && unitLabel !== 'pcs';
}

/** Formats thousandths without the unit: `2,75`, `1.200`. */
export function formatQuantity(quantityThousandths: number, locale: string): string {
  return getNumberFormat(locale, {maximumFractionDigits: 3}).format(
    quantityThousandths / THOUSANDTHS_PER_UNIT,
  );
}

/** Formats thousandths as editable text that `parseStockQuantity` reads back. */
export function formatQuantityInput(quantityThousandths: number, locale: string): string {
  return formatDecimalInput(quantityThousandths, 3, locale);
}

/** Parses a typed quantity of any sign and size into thousandths. */
export function parseStockQuantity(
  text: string,
  unitLabel: UnitLabel | undefined,
  locale: string,
): ParseResult<QuantityError> {
  if (isMeasured(unitLabel)) {
    return parseDecimal(text, 3, locale);
  }
  const result = parseDecimal(text, 0, locale);
  if (result.error) {
    return {error: result.error === 'tooManyDecimals' ? 'notWhole' : result.error};
  }
  return {value: result.value * THOUSANDTHS_PER_UNIT};
}

/** Returns why `quantityThousandths` cannot be sold, or undefined when it can. */
export function findQuantityError(
  quantityThousandths: number,
  unitLabel: UnitLabel | undefined,
): QuantityError | undefined {
  if (quantityThousandths <= 0) {
    return 'notPositive';
  }
  if (quantityThousandths > MAX_QUANTITY_THOUSANDTHS) {
    return 'tooLarge';
  }
  const stepThousandths = isMeasured(unitLabel) ? 1 : THOUSANDTHS_PER_UNIT;
  return quantityThousandths % stepThousandths === 0 ? undefined : 'notWhole';
}

/** Parses the typed quantity of an order line into thousandths. */
export function parseQuantity(
  text: string,
  unitLabel: UnitLabel | undefined,
  locale: string,
): ParseResult<QuantityError> {
  const result = parseStockQuantity(text, unitLabel, locale);
  const error = result.error ?? findQuantityError(result.value, unitLabel);
  return error ? {error} : result;
}
