import type {KeyValueDatabase} from '../../../src/services/types';

const OBJECT_STORE_NAME = 'entries';

function connect(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Each call is one IndexedDB transaction, so `setMany` is atomic. */
export function openIndexedDatabase(name: string): KeyValueDatabase {
  const connection = connect(name);

  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    operate: (entries: IDBObjectStore) => Result,
  ): Promise<Result> {
    const tx = (await connection).transaction(OBJECT_STORE_NAME, mode);
    const result = operate(tx.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      tx.oncomplete = () => resolve(result);
      tx.onabort = () => reject(tx.error);
    });
  }

  return {
    async getMany(keys) {
      const requests = await runTransaction('readonly', entries =>
        keys.map(key => entries.get(key)),
      );
      return Object.fromEntries(keys.map((key, index) => [key, requests[index]?.result ?? null]));
    },
    setMany: values =>
      runTransaction('readwrite', entries =>
        Object.entries(values).forEach(([key, value]) => entries.put(value, key)),
      ),
    removeMany: keys =>
      runTransaction('readwrite', entries => keys.forEach(key => entries.delete(key))),
    clear: () =>
      runTransaction('readwrite', entries => {
        entries.clear();
      }),
  };
}
