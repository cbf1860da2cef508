import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  Row,
  SearchField,
  SyncIndicator,
  TabHeader,
} from '../../../../components';
import {selectCart} from '../../../../features/cart/selectors';
import {selectIsOffline} from '../../../../features/sync/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useBackButton} from '../../../../hooks/useBackButton';
import {useLayout} from '../../../../hooks/useLayout';
import {SCREEN_MARGIN} from '../../../../theme';
import {useCartTitle} from '../../cart/useCartTitle';

interface CashierHeaderProps {
  /** Undefined while the search field is closed. */
  search: string | undefined;
  onSearchChange(search: string | undefined): void;
}

/** On a narrow phone the word "Offline" would cut off the order number. */
function OfflineIcon() {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.sync.offline')}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
    </View>
  );
}

export function CashierHeader({search, onSearchChange}: CashierHeaderProps) {
  const {t} = useTranslation();
  const {isNarrow} = useLayout();
  const cartTitle = useCartTitle();
  const orderName = useAppSelector(state => selectCart(state).name);
  const isOffline = useAppSelector(selectIsOffline);

  useBackButton(search !== undefined, () => onSearchChange(undefined));

  if (search !== undefined) {
    return (
      <Row gap={8} style={styles.search}>
        <IconButton
          icon="arrow-left"
          label={t('selling.cashier.closeSearch')}
          onPress={() => onSearchChange(undefined)}
        />
        <SearchField
          autoFocus
          flex={1}
          label={t('selling.cashier.search')}
          value={search}
          onChangeText={onSearchChange}
        />
      </Row>
    );
  }
  return (
    <TabHeader
      title={t('common.tabs.Cashier')}
      subtitle={
        <Row gap={8}>
          <AppText variant="secondary" numberOfLines={1}>
            {orderName ? `${cartTitle} · ${orderName}` : cartTitle}
          </AppText>
          {isOffline && (isNarrow ? <OfflineIcon /> : <SyncIndicator isShort />)}
        </Row>
      }
      actions={
        <IconButton
          icon="magnify"
          label={t('selling.cashier.search')}
          onPress={() => onSearchChange('')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: {minHeight: 64, paddingHorizontal: SCREEN_MARGIN},
});
