import type {ReactElement} from 'react';

import {toSearchKey} from '../../models/text';
import {SCREEN_MARGIN} from '../../theme';

export interface ReceivableListProps {
  header: ReactElement;
  today: string;
  search: string;
  onClearSearch(): void;
}

/** The `FlashList` props that every list of debts uses. */
export const SHARED_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ListFooterComponentStyle: {paddingTop: 12},
  maintainVisibleContentPosition: {disabled: true},
  contentContainerStyle: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
} as const;

/** Returns the items whose customer name contains `search`, ignoring case and accents. */
export function filterByCustomer<Item extends {customerName: string}>(
  items: Item[],
  search: string,
): Item[] {
  const searchKey = toSearchKey(search);
  return searchKey
    ? items.filter(item => toSearchKey(item.customerName).includes(searchKey))
    : items;
}
