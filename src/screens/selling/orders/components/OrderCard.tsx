import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Banner, Button, Card, Column, IconButton, Row} from '../../../../components';
import {useStyles} from '../../../../context/ThemeContext';
import {useMoney} from '../../../../hooks/useMoney';
import {calculateOrderTotals, formatOrderNumber} from '../../../../models/order';
import type {Order} from '../../../../models/types';
import {RADII, type Colors} from '../../../../theme';
import {OrderLines} from './OrderLines';
import {WaitingTimeBadge} from './WaitingTimeBadge';

export const ORDER_CARD_MARGIN = 6;

export interface OrderActions {
  onEdit(order: Order): void;
  onPay(order: Order): void;
  onMarkReady(order: Order): void;
  onPrintTicket(order: Order): void;
  onShowMore(order: Order): void;
}

export function OrderCard({order, actions}: {order: Order; actions: OrderActions}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatMoney} = useMoney();
  const number = formatOrderNumber(order);
  const isUnpaid = order.status === 'open';
  const status = t(isUnpaid ? 'selling.orders.unpaid' : 'selling.orders.paid');

  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <View style={styles.number}>
          <AppText variant="section" color="primaryText">
            {number}
          </AppText>
        </View>
        <Column flex={1} gap={1}>
          <Row gap={8} justify="space-between">
            <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
              {order.name ?? t('common.orderNumber', {number})}
            </AppText>
            <WaitingTimeBadge createdAt={order.createdAt} />
          </Row>
          <AppText variant="secondary">{`${status} · ${formatMoney(calculateOrderTotals(order).total)}`}</AppText>
        </Column>
      </Row>
      <OrderLines order={order} />
      {order.note ? <Banner tone="neutral" icon="pencil-outline" message={order.note} /> : null}
      {isUnpaid && order.isInProgress && (
        <Banner
          icon="pot-steam-outline"
          message={t('selling.orders.inProgress')}
          action={{label: t('selling.orders.markReady'), onPress: () => actions.onMarkReady(order)}}
        />
      )}
      {isUnpaid ? (
        <Row gap={8}>
          <IconButton
            icon="dots-horizontal"
            label={t('selling.orders.more')}
            onPress={() => actions.onShowMore(order)}
          />
          <Button
            flex={1}
            size="small"
            variant="tinted"
            label={t('common.edit')}
            onPress={() => actions.onEdit(order)}
          />
          <Button
            flex={1}
            size="small"
            label={t('selling.cart.pay')}
            onPress={() => actions.onPay(order)}
          />
        </Row>
      ) : (
        <Row gap={8}>
          <Button
            flex={1}
            size="small"
            variant="tinted"
            icon="printer-outline"
            label={t('selling.orders.ticket')}
            onPress={() => actions.onPrintTicket(order)}
          />
          <Button
            flex={1}
            size="small"
            label={t('selling.orders.markReady')}
            onPress={() => actions.onMarkReady(order)}
          />
        </Row>
      )}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {flexGrow: 1, margin: ORDER_CARD_MARGIN},
    number: {
      minWidth: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: RADII.square,
      backgroundColor: colors.primaryTint,
    },
  });
