import {toNameKey} from '../../models/text';

/** Returns false when one of `others` has `name`, apart from case and spacing. */
export function isNameAvailable(name: string, others: readonly {name: string}[]): boolean {
  const nameKey = toNameKey(name);
  return others.every(other => toNameKey(other.name) !== nameKey);
}
