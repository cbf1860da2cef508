import {getTotalStock, type StockLevels} from './stock';
import type {ModifierGroup, ModifierOption, Product, Variant} from './types';

/**
 * Returns the choices of the variant picker. The first is undefined, the plain product, when no
 * variant sells at the base price: a tea whose only variant is "Large" still has a standard size.
 */
export function listVariantChoices({variants}: Product): (Variant | undefined)[] {
  return variants.some(variant => variant.priceDelta === 0) ? variants : [undefined, ...variants];
}

export function getLowestPrice(product: Product): number {
  return product.price + Math.min(0, ...product.variants.map(variant => variant.priceDelta));
}

/** Returns the product's groups that still exist, in the product's order. */
export function listModifierGroups(
  product: Product,
  groupsById: Record<string, ModifierGroup>,
): ModifierGroup[] {
  return product.modifierGroupIds.flatMap(groupId => groupsById[groupId] ?? []);
}

/** Selects the first free option of each choose-one group, or else its first option. */
export function listDefaultOptionIds(groups: ModifierGroup[]): string[] {
  return groups
    .filter(group => !group.allowsMultiple)
    .flatMap(({options}) => (options.find(option => option.price === 0) ?? options[0])?.id ?? []);
}

/** Returns the selection after a tap on `optionId`. A choose-one group always keeps one option. */
export function toggleOption(
  selectedIds: string[],
  group: ModifierGroup,
  optionId: string,
): string[] {
  if (!group.allowsMultiple) {
    return [...selectedIds.filter(id => !group.options.some(option => option.id === id)), optionId];
  }
  return selectedIds.includes(optionId)
    ? selectedIds.filter(id => id !== optionId)
    : [...selectedIds, optionId];
}

export function listSelectedOptions(
  groups: ModifierGroup[],
  selectedIds: string[],
): ModifierOption[] {
  return groups.flatMap(group => group.options.filter(option => selectedIds.includes(option.id)));
}

/** Returns the thousandths left across all choices when that is low, and otherwise undefined. */
export function findLowTotalStock(product: Product, levels: StockLevels): number | undefined {
  const isEveryChoiceTracked =
    product.tracksStock || listVariantChoices(product).every(variant => variant?.tracksStock);
  const totalStock = getTotalStock(product, levels);
  return isEveryChoiceTracked && totalStock <= product.lowStockThousandths ? totalStock : undefined;
}
