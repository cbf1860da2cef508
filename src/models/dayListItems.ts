export type DayListItem<Item> =
  | {type: 'day'; key: string; date: string}
  | {type: 'record'; key: string; record: Item; isFirst: boolean; isLast: boolean};

/** Puts a heading before each run of records that share a date. The records must be sorted. */
export function toDayListItems<Item extends {id: string}>(
  records: Item[],
  getDate: (record: Item) => string,
): DayListItem<Item>[] {
  const dates = records.map(getDate);
  return records.flatMap((record, index): DayListItem<Item>[] => {
    const date = getDate(record);
    const isFirst = date !== dates[index - 1];
    const item = {
      type: 'record',
      key: record.id,
      record,
      isFirst,
      isLast: date !== dates[index + 1],
    } as const;
    return isFirst ? [{type: 'day', key: date, date}, item] : [item];
  });
}

/** Returns each record once. The phone's copy wins, since it can have unsynced changes. */
export function mergeRecords<Item extends {id: string}>(
  storedRecords: Item[],
  serverRecords: Item[],
): Item[] {
  return [
    ...new Map([...serverRecords, ...storedRecords].map(record => [record.id, record])).values(),
  ];
}
