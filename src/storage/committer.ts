import {ActionError} from '../models/actionError';
import type {KeyValueDatabase} from '../services/types';
import {readTexts} from './database';
import {storageKeys} from './keys';
import {RecordBatch} from './recordBatch';
import {createTaskQueue} from './taskQueue';

/**
 * Runs `work` alone, then stores the slices that it changed and the records that it wrote in one
 * atomic write. If `work` or the write fails, Redux state is restored and the promise rejects.
 * `work` must not call `commit` or wait for the network.
 */
export type Commit = <Result>(
  work: (batch: RecordBatch) => Result | Promise<Result>,
) => Promise<Result>;

export interface Committer {
  commit: Commit;
  /** Waits for the queued commits, and refuses later ones. */
  close(): Promise<void>;
}

interface CommitterOptions {
  database: KeyValueDatabase;
  createCommitId(): string;
  /** Returns a function that puts the persisted slices back to their present state. */
  captureState(): () => void;
  takeSliceEntries(): Promise<Record<string, string>>;
  onRecordsWritten(): void;
  /** Called when memory may differ from storage. The account must be opened again. */
  onUnknownOutcome(): void;
}

export function createCommitter(options: CommitterOptions): Committer {
  const {database} = options;
  const enqueue = createTaskQueue();
  let isClosed = false;

  async function isCommitStored(commitId: string): Promise<boolean> {
    try {
      const [storedCommitId] = await readTexts(database, [storageKeys.commitId]);
      return storedCommitId === commitId;
    } catch {
      isClosed = true;
      options.onUnknownOutcome();
      return false;
    }
  }

  /** A write can take effect and still report an error, so a failure is checked against storage. */
  async function writeEntries(entries: Record<string, string>): Promise<void> {
    const commitId = options.createCommitId();
    try {
      await database.setMany({...entries, [storageKeys.commitId]: commitId});
    } catch (cause) {
      if (!(await isCommitStored(commitId))) {
        throw new ActionError('storageFailed', `writing commit ${commitId} failed`, {cause});
      }
    }
  }

  const commit: Commit = work =>
    enqueue(async () => {
      if (isClosed) {
        throw new ActionError('storageFailed', 'the account database is closed');
      }
      const restoreState = options.captureState();
      const batch = new RecordBatch(database);
      try {
        const result = await work(batch);
        const entries = {...(await options.takeSliceEntries()), ...batch.serializeWrites()};
        if (Object.keys(entries).length > 0) {
          await writeEntries(entries);
        }
        return result;
      } catch (error) {
        restoreState();
        throw error;
      } finally {
        if (batch.hasWrites) {
          options.onRecordsWritten();
        }
      }
    });

  return {
    commit,
    close: () =>
      enqueue(async () => {
        isClosed = true;
      }),
  };
}
