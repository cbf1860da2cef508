import {ActionError, assertInRange} from './actionError';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from './limits';

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns `text` on one line, without control characters or repeated and outer spaces. */
export function cleanName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns `text` without outer spaces or control characters other than line feeds. */
export function cleanNote(text: string): string {
  return text.replace(/[^\P{Cc}\n]/gu, ' ').trim();
}

/** Returns the cleaned name, or throws when it is empty or longer than `maxLength`. */
export function requireName(text: string, maxLength = MAX_NAME_LENGTH): string {
  const name = cleanName(text);
  assertInRange('invalidName', countCharacters(name), 1, maxLength);
  return name;
}

/** Like `requireName`, but returns undefined for a blank name. */
export function toOptionalName(text: string | undefined): string | undefined {
  return text && cleanName(text) ? requireName(text) : undefined;
}

/** Returns the cleaned note, or undefined for a blank one. Throws when it is too long. */
export function toOptionalNote(text: string | undefined): string | undefined {
  const note = cleanNote(text ?? '');
  assertInRange('noteTooLong', countCharacters(note), 0, MAX_NOTE_LENGTH);
  return note || undefined;
}

export function requireReason(text: string): string {
  const reason = toOptionalNote(text);
  if (!reason) {
    throw new ActionError('reasonRequired', 'reason must not be blank');
  }
  return reason;
}

/** Returns a key that is equal for names that differ only in case or spacing. */
export function toNameKey(name: string): string {
  return cleanName(name).normalize('NFC').toLowerCase();
}

/** Returns false when one of `others` has `name`, apart from case and spacing. */
export function isNameAvailable(name: string, others: readonly {name: string}[]): boolean {
  const nameKey = toNameKey(name);
  return others.every(other => toNameKey(other.name) !== nameKey);
}

/** Returns a key for substring search that ignores case, spacing and accents. */
export function toSearchKey(text: string): string {
  return toNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');
}

/** Compares by code unit, which is the order of dates and ids. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Sorts without regard to case or accents. On Android, `Intl.Collator` calls Java per comparison. */
export function sortByName<Item extends {name: string}>(items: readonly Item[]): Item[] {
  return items
    .map(item => ({item, key: toSearchKey(item.name)}))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({item}) => item);
}
