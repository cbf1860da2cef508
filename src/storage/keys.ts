/** Every key of an account's database. Changing one needs a migration. */
export const storageKeys = {
  formatVersion: 'formatVersion',
  commitId: 'commitId',
  sliceChunkCount: (sliceName: string) => `slice/${sliceName}`,
  sliceChunk: (sliceName: string, chunkIndex: number) => `slice/${sliceName}/${chunkIndex}`,
  outboxRow: (sequence: number) => `outbox/${sequence}`,
  rejectedRow: (sequence: number) => `rejected/${sequence}`,
  record: (kind: string, id: string) => `${kind}/${id}`,
  dayPageCount: (kind: string, date: string) => `day/${date}/${kind}`,
  dayPage: (kind: string, date: string, pageIndex: number) => `day/${date}/${kind}/${pageIndex}`,
  dayTotals: (date: string) => `day/${date}/totals`,
  dayProductTotals: (date: string, shardIndex: number) => `day/${date}/products/${shardIndex}`,
};

export const DEVICE_DATABASE_NAME = 'device';

export function getAccountDatabaseName(accountId: string): string {
  return `account-${accountId}`;
}
