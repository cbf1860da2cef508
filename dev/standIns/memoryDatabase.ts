import type {KeyValueDatabase} from '../../src/services/types';
import {MAX_KEYS_PER_CALL} from '../../src/storage/database';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

export type StorageOperation = keyof KeyValueDatabase;

/** Wraps every operation. It can delay, skip or fail `perform`, before or after its effect. */
export type StorageInterceptor = <Result>(
  operation: StorageOperation,
  perform: () => Result,
  keys: string[],
) => Result | Promise<Result>;

/** A phone's disk: it outlives any app that runs on it, and has Android's limits. */
export class MemoryDisk {
  databases = new Map<string, Map<string, string>>();
  interceptor: StorageInterceptor = (_, perform) => perform();

  getEntries(name: string): Map<string, string> {
    const entries = this.databases.get(name) ?? new Map<string, string>();
    this.databases.set(name, entries);
    return entries;
  }

  /** Fails the next call of `operation`, either without or after its effect. */
  failNext(operation: StorageOperation, {isApplied = false} = {}): void {
    const previousInterceptor = this.interceptor;
    this.interceptor = (currentOperation, perform, keys) => {
      if (currentOperation !== operation) {
        return previousInterceptor(currentOperation, perform, keys);
      }
      this.interceptor = previousInterceptor;
      if (isApplied) {
        perform();
      }
      throw new Error(`${operation} failed`);
    };
  }

  openDatabase = (name: string): KeyValueDatabase => {
    const entries = this.getEntries(name);
    const run = async <Result>(
      operation: StorageOperation,
      keys: string[],
      perform: () => Result,
    ) => this.interceptor(operation, perform, keys);
    return {
      getMany: keys =>
        run('getMany', keys, () =>
          Object.fromEntries(checkKeyCount(keys).map(key => [key, readValue(entries, key)])),
        ),
      setMany: newEntries =>
        run('setMany', Object.keys(newEntries), () =>
          Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value)),
        ),
      removeMany: keys =>
        run('removeMany', keys, () => checkKeyCount(keys).forEach(key => entries.delete(key))),
      clear: () => run('clear', [], () => entries.clear()),
    };
  };
}

function checkKeyCount(keys: string[]): string[] {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`expected at most ${MAX_KEYS_PER_CALL} keys, got ${keys.length}`);
  }
  return keys;
}

function readValue(entries: Map<string, string>, key: string): string | null {
  const value = entries.get(key) ?? null;
  if (value && value.length > ANDROID_MAX_VALUE_BYTE_COUNT) {
    throw new Error(`the value of ${key} has ${value.length} characters, too many for Android`);
  }
  return value;
}
