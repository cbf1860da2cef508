import type {Language} from '../models/types';
import type {CoreServices} from '../services/types';
import {readTexts} from './database';
import {DEVICE_DATABASE_NAME} from './keys';
import {DEVICE_MIGRATIONS, migrateDatabase} from './migrations';
import {createTaskQueue} from './taskQueue';

const RECORD_KEY = 'device';

/** An absent preference follows the phone's own setting. */
export interface Preferences {
  language?: Language;
  theme?: 'light' | 'dark';
}

/** A signed-out account whose data is still on the phone. */
export interface RetainedAccount {
  accountId: string;
  /** Used only to sign this device out on the server, whose answer also reports a purge. */
  token: string;
}

export interface DeviceRecord {
  deviceId: string;
  activeAccountId?: string;
  retainedAccounts: RetainedAccount[];
  preferences: Preferences;
}

export interface DeviceStorage {
  getRecord(): DeviceRecord;
  /** Stores the changes. `getRecord` shows them only once they are stored. */
  update(getChanges: (record: DeviceRecord) => Partial<DeviceRecord>): Promise<void>;
}

export async function openDeviceStorage(services: CoreServices): Promise<DeviceStorage> {
  const database = services.openDatabase(DEVICE_DATABASE_NAME);
  await migrateDatabase(database, DEVICE_MIGRATIONS);
  const [storedText] = await readTexts(database, [RECORD_KEY]);
  const enqueue = createTaskQueue();
  let record: DeviceRecord = storedText
    ? JSON.parse(storedText)
    : {deviceId: services.random.createUuid(), retainedAccounts: [], preferences: {}};

  const update: DeviceStorage['update'] = getChanges =>
    enqueue(async () => {
      const nextRecord = {...record, ...getChanges(record)};
      await database.setMany({[RECORD_KEY]: JSON.stringify(nextRecord)});
      record = nextRecord;
    });

  if (!storedText) {
    await update(() => ({}));
  }
  return {getRecord: () => record, update};
}
