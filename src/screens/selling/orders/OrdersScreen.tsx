import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  NoResultsState,
  OfflineBanner,
  Screen,
  showToast,
  TabHeader,
} from '../../../components';
import {selectWaitingOrders} from '../../../features/orders/selectors';
import {markOrderReady} from '../../../features/orders/thunks';
import {selectStore} from '../../../features/settings/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {useLayout} from '../../../hooks/useLayout';
import {usePrinting} from '../../../hooks/usePrinting';
import {useReceiptContext} from '../../../hooks/useReceiptContext';
import {formatOrderNumber} from '../../../models/order';
import {buildKitchenTicket} from '../../../models/receipt/kitchenTicket';
import type {Order} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {SCREEN_MARGIN} from '../../../theme';
import {ORDER_CARD_MARGIN, OrderCard, type OrderActions} from './components/OrderCard';
import {OrderMenuSheet} from './components/OrderMenuSheet';
import {useOrderOpener} from './useOrderOpener';

const MIN_COLUMN_WIDTH = 320;
const FILTERS = ['all', 'unpaid', 'inProgress'] as const;

type Filter = (typeof FILTERS)[number];

export function OrdersScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {width} = useLayout();
  const {navigate} = useAppNavigation();
  const {runAction} = useAction();
  const {print} = usePrinting();
  const receiptContext = useReceiptContext();
  const {openOrder, unsavedCartSheet} = useOrderOpener();
  const orders = useAppSelector(selectWaitingOrders);
  const tracksPreparation = useAppSelector(state => selectStore(state).tracksPreparation);
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const [menuOrder, setMenuOrder] = useState<Order>();
  const ordersByFilter: Record<Filter, Order[]> = {
    all: orders,
    unpaid: orders.filter(order => order.status === 'open'),
    inProgress: orders.filter(order => order.isInProgress),
  };
  // Where nothing is ever in progress, every order is unpaid and there is nothing to filter.
  const hasFilters =
    orders.length > 0 && (tracksPreparation || ordersByFilter.inProgress.length > 0);
  const shownOrders = hasFilters ? ordersByFilter[selectedFilter] : orders;
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const hasShownOrders = shownOrders.length > 0;

  const actions: OrderActions = {
    onEdit: order => openOrder({orderId: order.id, route: 'Cashier'}),
    onPay: order => openOrder({orderId: order.id, route: 'Payment'}),
    onPrintTicket: order => print(buildKitchenTicket(order, receiptContext)),
    onShowMore: setMenuOrder,
    onMarkReady: order =>
      runAction(async () => {
        await dispatch(markOrderReady(order.id));
        showToast('success', t('selling.orders.ready', {number: formatOrderNumber(order)}));
      }),
  };

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.Orders')}
        subtitle={t('selling.orders.waitingCount', {orderCount: orders.length})}
      />
      <OfflineBanner style={styles.banner} />
      {hasFilters && (
        <ChipRow>
          {FILTERS.map(filter => (
            <Chip
              key={filter}
              label={`${t(`selling.orders.${filter}`)} ${ordersByFilter[filter].length}`}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  const sheets = (
    <>
      {menuOrder && (
        <OrderMenuSheet
          order={menuOrder}
          onPrintTicket={actions.onPrintTicket}
          onClose={() => setMenuOrder(undefined)}
        />
      )}
      {unsavedCartSheet}
    </>
  );

  return (
    <Screen isFullWidth isScrollable={!hasShownOrders} header={header} overlay={sheets}>
      {hasShownOrders && (
        <FlashList
          // FlashList keeps the row heights of the previous layout after a rotation.
          key={columnCount}
          data={shownOrders}
          numColumns={columnCount}
          keyExtractor={order => order.id}
          renderItem={({item}) => <OrderCard order={item} actions={actions} />}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
      {!hasShownOrders && hasFilters && <NoResultsState onClear={() => setSelectedFilter('all')} />}
      {orders.length === 0 && (
        <EmptyState
          icon="clipboard-check-outline"
          title={t('selling.orders.empty.title')}
          message={t('selling.orders.empty.message')}>
          <Button
            icon="plus"
            label={t('selling.orders.empty.newOrder')}
            onPress={() => navigate('Cashier')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginBottom: 6},
  list: {paddingHorizontal: SCREEN_MARGIN - ORDER_CARD_MARGIN, paddingBottom: 10},
});
