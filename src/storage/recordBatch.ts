import {ActionError} from '../models/actionError';
import type {KeyValueDatabase} from '../services/types';
import {readTexts} from './database';

/**
 * Reads and stages the JSON values of one commit. A read sees the batch's own writes, and returns
 * the same object each time, so a value can be changed in place and then passed to `write`.
 */
export class RecordBatch {
  private readonly values = new Map<string, unknown>();
  private readonly storedTexts = new Map<string, string | undefined>();
  private readonly writtenKeys = new Set<string>();

  constructor(private readonly database: KeyValueDatabase) {}

  /** Loads `keys` in as few storage calls as possible, for later calls of `get`. */
  async load(keys: string[]): Promise<void> {
    const missingKeys = [...new Set(keys)].filter(key => !this.values.has(key));
    const texts = await readTexts(this.database, missingKeys).catch(cause => {
      throw new ActionError('storageFailed', `reading ${missingKeys[0]} failed`, {cause});
    });
    missingKeys.forEach((key, index) => {
      this.storedTexts.set(key, texts[index]);
      this.values.set(key, JSON.parse(texts[index] ?? 'null') ?? undefined);
    });
  }

  /** Returns a value that `load` or `write` has put in this batch. */
  get<Value>(key: string): Value | undefined {
    if (!this.values.has(key)) {
      throw new Error(`key ${key} was not loaded`);
    }
    return this.values.get(key) as Value | undefined;
  }

  async read<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    await this.load(keys);
    return keys.map(key => this.get<Value>(key));
  }

  /** Writing undefined stores `null`, since removing a key cannot be part of an atomic write. */
  write(key: string, value: unknown): void {
    this.values.set(key, value);
    this.writtenKeys.add(key);
  }

  get hasWrites(): boolean {
    return this.writtenKeys.size > 0;
  }

  /** Omits values that equal the stored ones, such as a summary after a phone pulls its own sale. */
  serializeWrites(): Record<string, string> {
    const entries: Record<string, string> = {};
    for (const key of this.writtenKeys) {
      const text = JSON.stringify(this.values.get(key) ?? null);
      if (text !== this.storedTexts.get(key)) {
        entries[key] = text;
      }
    }
    return entries;
  }
}
