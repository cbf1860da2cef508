import {sumBy} from '../utils/collections';
import {ActionError, assertInRange} from './actionError';
import {MAX_MODIFIERS_PER_LINE} from './limits';
import {calculateLineTotal} from './money';
import {assertPrice} from './product';
import {findQuantityError, isMeasured, THOUSANDTHS_PER_UNIT} from './quantity';
import {requireName, toOptionalNote} from './text';
import type {Line, ModifierOption, Product, Variant} from './types';

export interface LineOptions {
  variant?: Variant;
  modifiers?: ModifierOption[];
  /** One unit when omitted. */
  quantityThousandths?: number;
  note?: string;
}

export function calculateUnitPrice(product: Product, {variant, modifiers = []}: LineOptions) {
  return product.price + (variant?.priceDelta ?? 0) + sumBy(modifiers, option => option.price);
}

/** Returns `line` with another quantity and the matching total. Throws on an invalid quantity. */
export function withQuantity(
  line: Omit<Line, 'quantityThousandths' | 'lineTotal'>,
  quantityThousandths: number,
): Line {
  const error = findQuantityError(quantityThousandths, line.unitLabel);
  if (error) {
    throw new ActionError(
      'invalidQuantity',
      `quantityThousandths ${quantityThousandths}: ${error}`,
    );
  }
  const lineTotal = calculateLineTotal(line.unitPrice, quantityThousandths);
  return {...line, quantityThousandths, lineTotal};
}

function getStockSource(product: Product, variant: Variant | undefined): Line['stockSource'] {
  if (variant?.tracksStock) {
    return 'variant';
  }
  return product.tracksStock ? 'product' : undefined;
}

export function createProductLine(id: string, product: Product, options: LineOptions): Line {
  const {variant, modifiers = [], quantityThousandths = THOUSANDTHS_PER_UNIT, note} = options;
  const unitPrice = calculateUnitPrice(product, options);
  assertPrice(unitPrice);
  assertInRange('modifierLimit', modifiers.length, 0, MAX_MODIFIERS_PER_LINE);
  const line = {
    id,
    productId: product.id,
    variantId: variant?.id,
    name: product.name,
    variantName: variant?.name,
    modifierNames: modifiers.length > 0 ? modifiers.map(option => option.name) : undefined,
    note: toOptionalNote(note),
    unitLabel: isMeasured(product.unitLabel) ? product.unitLabel : undefined,
    unitPrice,
    unitCost: product.cost,
    stockSource: getStockSource(product, variant),
  };
  return withQuantity(line, quantityThousandths);
}

export function createCustomLine(id: string, name: string, amount: number): Line {
  assertPrice(amount);
  return withQuantity({id, name: requireName(name), unitPrice: amount}, THOUSANDTHS_PER_UNIT);
}

function toMergeKey(line: Line): string {
  return JSON.stringify([
    line.productId,
    line.variantId,
    line.name,
    [...(line.modifierNames ?? [])].sort(),
    line.note,
    line.unitLabel,
    line.unitPrice,
    line.unitCost,
    line.stockSource,
  ]);
}

/** Returns true when the lines differ in nothing but id and quantity. */
export function canMergeLines(a: Line, b: Line): boolean {
  return a.productId === b.productId && toMergeKey(a) === toMergeKey(b);
}
