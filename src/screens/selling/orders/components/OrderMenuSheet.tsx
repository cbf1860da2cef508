import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet, ListRow, RowGroup, Sheet, showToast} from '../../../../components';
import {cancelOrder} from '../../../../features/orders/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {useAction} from '../../../../hooks/useAction';
import {formatOrderNumber} from '../../../../models/order';
import type {Order} from '../../../../models/types';

const CANCEL_REASONS = ['customerLeft', 'mistake', 'soldOut'] as const;

interface OrderMenuSheetProps {
  order: Order;
  onPrintTicket(order: Order): void;
  onClose(): void;
}

/** The less frequent actions of an unpaid order. */
export function OrderMenuSheet({order, onPrintTicket, onClose}: OrderMenuSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [isCancelling, setIsCancelling] = useState(false);
  const number = formatOrderNumber(order);

  function printTicket() {
    onClose();
    onPrintTicket(order);
  }

  async function submitCancellation(reason: string) {
    await dispatch(cancelOrder(order.id, reason));
    onClose();
    showToast('success', t('selling.orders.cancel.done', {number}));
  }

  return (
    <Sheet isOpen title={t('common.orderNumber', {number})} subtitle={order.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="printer-outline"
          title={t('selling.orders.printTicket')}
          hasChevron={false}
          onPress={printTicket}
        />
        <ListRow
          icon="cancel"
          tone="danger"
          title={t('selling.orders.cancel.label')}
          onPress={() => setIsCancelling(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isCancelling}
        title={t('selling.orders.cancel.title', {number})}
        message={t('selling.orders.cancel.message')}
        confirmLabel={t('selling.orders.cancel.confirm')}
        cancelLabel={t('selling.orders.cancel.keep')}
        reason="optional"
        reasonSuggestions={CANCEL_REASONS.map(reason =>
          t(`selling.orders.cancel.reasons.${reason}`),
        )}
        onConfirm={reason => runAction(() => submitCancellation(reason))}
        onClose={() => setIsCancelling(false)}
      />
    </Sheet>
  );
}
