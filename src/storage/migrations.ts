import type {KeyValueDatabase} from '../services/types';
import {readTexts} from './database';
import {storageKeys} from './keys';

/** Returns the entries to write. They are stored atomically with the new format version. */
export type Migration = (database: KeyValueDatabase) => Promise<Record<string, string>>;

const createEmptyDatabase: Migration = async () => ({});

/** The migration at index N takes a database from format version N to N + 1. Only append. */
export const ACCOUNT_MIGRATIONS: Migration[] = [createEmptyDatabase];
export const DEVICE_MIGRATIONS: Migration[] = [createEmptyDatabase];

/** Brings `database` to the newest format. Rejects, without writing, one from a newer app. */
export async function migrateDatabase(
  database: KeyValueDatabase,
  migrations: Migration[],
): Promise<void> {
  const [storedText] = await readTexts(database, [storageKeys.formatVersion]);
  let version = Number(storedText ?? 0);
  if (version > migrations.length) {
    throw new Error(`format version ${version} is newer than the supported ${migrations.length}`);
  }
  for (const migration of migrations.slice(version)) {
    const entries = await migration(database);
    version += 1;
    await database.setMany({...entries, [storageKeys.formatVersion]: String(version)});
  }
}
