import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStoredDaysMessage, type Paging} from '../hooks/useServerPaging';
import {useToday} from '../hooks/useToday';
import {useDateFormat} from '../i18n/useDateFormat';
import {toDayListItems} from '../models/dayListItems';
import {SCREEN_MARGIN} from '../theme';
import {PagingFooter} from './PagingFooter';
import {GroupItem, SectionLabel} from './RowGroup';

interface DayListProps<Item> {
  /** Newest first. */
  records: Item[];
  getDate(record: Item): string;
  /** Returns the figure beside a day's heading. */
  getDayValue?(date: string): string | undefined;
  renderRecord(record: Item): ReactNode;
  paging: Paging;
  header?: ReactElement;
}

/** History in a card for each day. It asks `paging` for more near the end. */
export function DayList<Item extends {id: string}>({
  records,
  getDate,
  getDayValue,
  renderRecord,
  paging,
  header,
}: DayListProps<Item>) {
  const today = useToday();
  const storedDaysMessage = useStoredDaysMessage();
  const {formatRelativeDate} = useDateFormat();
  const items = useMemo(() => toDayListItems(records, getDate), [records, getDate]);

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({item, index}) =>
        item.type === 'day' ? (
          <View style={index > 0 && styles.laterDay}>
            <SectionLabel
              label={formatRelativeDate(item.date, today)}
              value={getDayValue?.(item.date)}
            />
          </View>
        ) : (
          <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderRecord(item.record)}
          </GroupItem>
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={<PagingFooter paging={paging} offlineMessage={storedDaysMessage} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      // A new record belongs in view at the top, not above the visible rows.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN},
  laterDay: {paddingTop: 8},
  footer: {paddingVertical: 12},
});
