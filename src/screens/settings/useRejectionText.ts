import {useTranslation} from 'react-i18next';

import type {Rejection} from '../../features/outbox/outboxSlice';
import {useReduxStore} from '../../hooks/redux';
import {useMoney} from '../../hooks/useMoney';
import type {settings} from '../../i18n/en/settings';
import {formatOrderNumber} from '../../models/order';
import type {Action} from '../../models/types';

type ReasonName = keyof typeof settings.sync.reasons;

const REASON_BY_CODE: Partial<Record<Rejection['code'], ReasonName>> = {
  unknown_record: 'unknownRecord',
  limit_exceeded: 'limitExceeded',
  currency_locked: 'currencyLocked',
  depends_on_rejected: 'dependsOnRejected',
  payload_too_large: 'tooLarge',
  internal: 'serverFailed',
};

/** Puts rejected Outbox rows into the user's words. */
export function useRejectionText() {
  const {t} = useTranslation();
  const reduxStore = useReduxStore();
  const {formatMoney} = useMoney();

  /** Returns the name, number and amount that tell the action's record from others. */
  function listDetails(action: Action): (string | undefined)[] {
    const {products, orders, receivables} = reduxStore.getState();
    const {completeSale, recordRepayment, recordCashEntry} = action;
    const namedRecord =
      action.saveStore ??
      action.savePosition ??
      action.saveEmployee ??
      action.saveCategory ??
      action.saveModifierGroup ??
      action.saveProduct?.product ??
      products.byId[(action.deleteProduct ?? action.adjustStock)?.productId ?? ''];
    const order =
      completeSale?.sale ??
      action.saveOrder?.order ??
      orders.byId[(action.cancelOrder ?? action.markOrderReady)?.orderId ?? ''];
    const amount = completeSale?.sale.total ?? (recordRepayment ?? recordCashEntry)?.amount;
    return [
      namedRecord?.name,
      order && t('common.orderNumber', {number: formatOrderNumber(order)}),
      receivables.byId[recordRepayment?.receivableId ?? '']?.customerName,
      amount === undefined ? undefined : formatMoney(amount),
      (action.voidSale ?? action.cancelOrder ?? action.deleteProduct)?.deletion.reason,
    ];
  }

  return {
    describeAction(action: Action): string {
      const [kind] = Object.keys(action) as (keyof Action)[];
      const label = kind && t(`settings.sync.actions.${kind}`);
      return [label, ...listDetails(action)].filter(Boolean).join(' · ');
    },
    describeReason: (code: Rejection['code']): string =>
      t(`settings.sync.reasons.${REASON_BY_CODE[code] ?? 'invalid'}`),
  };
}
