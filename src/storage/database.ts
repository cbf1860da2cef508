import type {KeyValueDatabase} from '../services/types';
import {splitIntoChunks} from '../utils/collections';

/** Older Android versions bind at most this many parameters in one SQLite statement. */
export const MAX_KEYS_PER_CALL = 999;

/** UTF-16 code units. At 3 bytes each, a value stays below 1 MB; Android cannot read 2 MiB. */
export const MAX_VALUE_LENGTH = 300_000;

/** Returns the stored text of each key, in order, with undefined for a missing key. */
export async function readTexts(
  database: KeyValueDatabase,
  keys: string[],
): Promise<(string | undefined)[]> {
  const texts: (string | undefined)[] = [];
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    const textsByKey = await database.getMany(chunk);
    texts.push(...chunk.map(key => textsByKey[key] ?? undefined));
  }
  return texts;
}

export async function removeKeys(database: KeyValueDatabase, keys: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await database.removeMany(chunk);
  }
}
