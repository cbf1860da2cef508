import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Chip,
  ChipRow,
  Column,
  DateRangeChip,
  Icon,
  IconButton,
  ListRow,
  PAYMENT_METHOD_ICONS,
  RowGroup,
  SearchField,
  Sheet,
} from '../../../components';
import {useBackButton} from '../../../hooks/useBackButton';
import {useToday} from '../../../hooks/useToday';
import {MAX_NAME_LENGTH} from '../../../models/limits';
import type {SaleKind} from '../../../models/saleFilter';
import {SCREEN_MARGIN} from '../../../theme';
import type {ListControls} from '../useListControls';

const KINDS: SaleKind[] = ['all', 'cash', 'ewallet', 'transfer', 'receivable', 'paidTwice'];

const KIND_ICONS = {
  ...PAYMENT_METHOD_ICONS,
  all: {icon: 'receipt-text-outline', tone: 'neutral'},
  paidTwice: {icon: 'content-duplicate', tone: 'warning'},
} as const;

export function FilterBar({controls}: {controls: ListControls}) {
  const {t} = useTranslation();
  const today = useToday();
  const [isKindSheetOpen, setIsKindSheetOpen] = useState(false);
  const {selection, setSelection, kind, setKind, searchText, setSearchText} = controls;
  const isSearching = searchText !== undefined;

  useBackButton(isSearching, () => setSearchText(undefined));

  function getKindLabel(option: SaleKind): string {
    return option === 'all' || option === 'paidTwice'
      ? t(`records.transactions.kinds.${option}`)
      : t(`common.methods.${option}`);
  }

  function selectKind(option: SaleKind) {
    setKind(option);
    setIsKindSheetOpen(false);
  }

  return (
    <Column gap={4} style={styles.bar}>
      <ChipRow>
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'records.transactions.closeSearch' : 'common.search')}
          onPress={() => setSearchText(isSearching ? undefined : '')}
        />
        <DateRangeChip value={selection} today={today} onChange={setSelection} />
        <Chip
          role="button"
          isSelected={kind !== 'all'}
          label={getKindLabel(kind)}
          trailingIcon="chevron-down"
          onPress={() => setIsKindSheetOpen(true)}
        />
      </ChipRow>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('records.transactions.search')}
            maxLength={MAX_NAME_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <Sheet
        isOpen={isKindSheetOpen}
        title={t('records.transactions.kinds.title')}
        onClose={() => setIsKindSheetOpen(false)}>
        <RowGroup>
          {KINDS.map(option => (
            <ListRow
              key={option}
              {...KIND_ICONS[option]}
              role="radio"
              aria-label={getKindLabel(option)}
              aria-checked={option === kind}
              title={getKindLabel(option)}
              hasChevron={false}
              trailing={option === kind && <Icon name="check-circle" color="primaryText" />}
              onPress={() => selectKind(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingBottom: 4},
  search: {paddingHorizontal: SCREEN_MARGIN},
});
