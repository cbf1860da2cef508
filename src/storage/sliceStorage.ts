import type {Storage} from 'redux-persist';
import type {KeyValueDatabase} from '../services/types';
import {createRange} from '../utils/collections';
import {MAX_VALUE_LENGTH, readTexts} from './database';
import {storageKeys} from './keys';

/** A redux-persist storage engine that holds objects, and only stages what it is given. */
export interface SliceStorage extends Storage {
  /** Returns the entries of every slice staged since the last call of this or `discardStaged`. */
  takeStagedEntries(): Record<string, string>;
  discardStaged(): void;
}

/** Never splits a surrogate pair, whose halves would not survive conversion to UTF-8. */
function splitText(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_VALUE_LENGTH;
    const end = /[\ud800-\udbff]/.test(text.charAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function readSlices(
  database: KeyValueDatabase,
  sliceNames: string[],
): Promise<Map<string, unknown>> {
  const chunkCounts = await readTexts(database, sliceNames.map(storageKeys.sliceChunkCount));
  const slices = await Promise.all(
    sliceNames.map(async (sliceName, index) => {
      const keys = createRange(0, Number(chunkCounts[index] ?? 0)).map(chunkIndex =>
        storageKeys.sliceChunk(sliceName, chunkIndex),
      );
      const chunks = await readTexts(database, keys);
      return [sliceName, chunks.length > 0 ? JSON.parse(chunks.join('')) : undefined] as const;
    }),
  );
  return new Map(slices);
}

/**
 * Reads every slice up front and rejects if one is unreadable. redux-persist would treat a failed
 * read as an empty slice, and then overwrite the stored one.
 */
export async function openSliceStorage(
  database: KeyValueDatabase,
  sliceNames: string[],
): Promise<SliceStorage> {
  const storedSlices = await readSlices(database, sliceNames);
  const stagedSlices = new Map<string, unknown>();
  return {
    getItem: async sliceName => storedSlices.get(sliceName),
    setItem: async (sliceName, slice) => stagedSlices.set(sliceName, slice),
    removeItem: async sliceName => stagedSlices.set(sliceName, {}),
    discardStaged: () => stagedSlices.clear(),
    takeStagedEntries() {
      const entries: Record<string, string> = {};
      for (const [sliceName, slice] of stagedSlices) {
        const chunks = splitText(JSON.stringify(slice));
        entries[storageKeys.sliceChunkCount(sliceName)] = String(chunks.length);
        chunks.forEach((chunk, index) => {
          entries[storageKeys.sliceChunk(sliceName, index)] = chunk;
        });
      }
      stagedSlices.clear();
      return entries;
    },
  };
}
