import type {AppThunk} from '../types';

/** Syncs at once. It resolves when the Outbox is empty and the pull is complete, or rejects. */
export function syncNow(): AppThunk {
  return (_, __, extra) => extra.syncNow();
}
