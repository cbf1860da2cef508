import {createRange, isDefined} from '../utils/collections';
import {storageKeys} from './keys';
import type {RecordBatch} from './recordBatch';

/** A write rewrites one page, so the page size bounds its cost however busy the day is. */
const PAGE_SIZE = 20;

interface Identified {
  id: string;
}

interface StoredRecord<Item> {
  record: Item;
  date: string;
  pageIndex: number;
}

/** Records under their own keys, with a paged index of small entries for each business date. */
export class DayCollection<Item extends Identified, Entry extends Identified = Identified> {
  constructor(
    private readonly kind: string,
    private readonly getDate: (record: Item) => string,
    private readonly toEntry: (record: Item) => Entry,
  ) {}

  /** Returns the record of each id, in order, with undefined for one that is not stored. */
  async find(batch: RecordBatch, ids: string[]): Promise<(Item | undefined)[]> {
    const storedRecords = await batch.read<StoredRecord<Item>>(ids.map(id => this.toKey(id)));
    return storedRecords.map(storedRecord => storedRecord?.record);
  }

  /** Returns the index entries of `dates`, day by day and unsorted within a day. */
  async listEntries(batch: RecordBatch, dates: string[]): Promise<Entry[]> {
    const pages = await batch.read<Entry[]>(await this.listPageKeys(batch, dates));
    return pages.flatMap(page => page ?? []);
  }

  async listRecords(batch: RecordBatch, dates: string[]): Promise<Item[]> {
    const ids = (await this.listEntries(batch, dates)).map(entry => entry.id);
    return (await this.find(batch, ids)).filter(isDefined);
  }

  /** Returns the keys of `date`, in an order that can be removed partly and listed again. */
  async listKeys(batch: RecordBatch, date: string): Promise<string[]> {
    const entries = await this.listEntries(batch, [date]);
    return [
      ...entries.map(entry => this.toKey(entry.id)),
      ...(await this.listPageKeys(batch, [date])),
      storageKeys.dayPageCount(this.kind, date),
    ];
  }

  /** Adds `records`, or replaces the stored ones that have their ids. */
  async put(batch: RecordBatch, records: Item[]): Promise<void> {
    const dates = [...new Set(records.map(this.getDate))];
    await this.loadPages(
      batch,
      records.map(record => record.id),
      dates,
    );
    for (const record of records) {
      const date = this.getDate(record);
      const previous = this.removeEntry(batch, record.id);
      const pageIndex =
        previous?.date === date ? previous.pageIndex : this.reservePage(batch, date);
      const pageKey = storageKeys.dayPage(this.kind, date, pageIndex);
      batch.write(pageKey, [...(batch.get<Entry[]>(pageKey) ?? []), this.toEntry(record)]);
      batch.write(this.toKey(record.id), {record, date, pageIndex});
    }
  }

  async remove(batch: RecordBatch, ids: string[]): Promise<void> {
    await this.loadPages(batch, ids, []);
    for (const id of ids) {
      if (this.removeEntry(batch, id)) {
        batch.write(this.toKey(id), undefined);
      }
    }
  }

  private toKey(id: string): string {
    return storageKeys.record(this.kind, id);
  }

  private getPageCount(batch: RecordBatch, date: string): number {
    return batch.get<number>(storageKeys.dayPageCount(this.kind, date)) ?? 0;
  }

  private async listPageKeys(batch: RecordBatch, dates: string[]): Promise<string[]> {
    await batch.load(dates.map(date => storageKeys.dayPageCount(this.kind, date)));
    return dates.flatMap(date =>
      createRange(0, this.getPageCount(batch, date)).map(pageIndex =>
        storageKeys.dayPage(this.kind, date, pageIndex),
      ),
    );
  }

  /** Loads the records of `ids` with their pages, and the last page of each of `dates`. */
  private async loadPages(batch: RecordBatch, ids: string[], dates: string[]): Promise<void> {
    const recordKeys = ids.map(id => this.toKey(id));
    await batch.load([
      ...recordKeys,
      ...dates.map(date => storageKeys.dayPageCount(this.kind, date)),
    ]);
    const pages = [
      ...recordKeys.map(key => batch.get<StoredRecord<Item>>(key)).filter(isDefined),
      ...dates.map(date => ({date, pageIndex: this.getPageCount(batch, date) - 1})),
    ];
    await batch.load(
      pages
        .filter(page => page.pageIndex >= 0)
        .map(page => storageKeys.dayPage(this.kind, page.date, page.pageIndex)),
    );
  }

  /** Returns the index of the day's last page, after adding a page if that one is full. */
  private reservePage(batch: RecordBatch, date: string): number {
    const pageCount = this.getPageCount(batch, date);
    if (pageCount > 0) {
      const lastPage = batch.get<Entry[]>(storageKeys.dayPage(this.kind, date, pageCount - 1));
      if ((lastPage?.length ?? 0) < PAGE_SIZE) {
        return pageCount - 1;
      }
    }
    batch.write(storageKeys.dayPageCount(this.kind, date), pageCount + 1);
    batch.write(storageKeys.dayPage(this.kind, date, pageCount), []);
    return pageCount;
  }

  /** Takes `id` out of the index, and returns where it was. */
  private removeEntry(batch: RecordBatch, id: string): StoredRecord<Item> | undefined {
    const storedRecord = batch.get<StoredRecord<Item>>(this.toKey(id));
    if (storedRecord) {
      const pageKey = storageKeys.dayPage(this.kind, storedRecord.date, storedRecord.pageIndex);
      const page = batch.get<Entry[]>(pageKey) ?? [];
      batch.write(
        pageKey,
        page.filter(entry => entry.id !== id),
      );
    }
    return storedRecord;
  }
}
