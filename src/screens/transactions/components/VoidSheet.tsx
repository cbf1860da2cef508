import {useTranslation} from 'react-i18next';

import {AppText, Card, ConfirmSheet, showToast, ValueRow} from '../../../components';
import type {SaleDetails} from '../../../features/sales/storedSaleDetails';
import {voidSale} from '../../../features/sales/voidSale';
import {useAppDispatch} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {useMoney} from '../../../hooks/useMoney';
import {formatOrderNumber} from '../../../models/order';
import {calculateRefund, getBalance} from '../../../models/receivable';

interface VoidSheetProps {
  isOpen: boolean;
  details: SaleDetails;
  onClose(): void;
}

export function VoidSheet({isOpen, details, onClose}: VoidSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const {formatMoney} = useMoney();
  const {sale, receivable} = details;
  const number = formatOrderNumber(sale);
  const refund = calculateRefund(sale, receivable);
  const otherRefund = refund.total - refund.cash;
  const suggestions = [
    sale.isPaidTwice ? 'paidTwice' : 'wrongItem',
    'customerCancelled',
    'wrongPayment',
  ] as const;

  async function confirmVoid(reason: string) {
    if (await runAction(() => dispatch(voidSale(details, reason)))) {
      onClose();
      const refundText =
        refund.total > 0
          ? t('records.void.giveBack', {amount: formatMoney(refund.total)})
          : undefined;
      showToast('success', t('records.void.done', {number}), refundText);
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('records.void.title', {number})}
      message={t(sale.isPaidTwice ? 'records.void.paidTwiceMessage' : 'records.void.message')}
      confirmLabel={t('records.void.confirm')}
      cancelLabel={t('records.void.keep')}
      reason="required"
      reasonSuggestions={suggestions.map(suggestion => t(`records.void.reasons.${suggestion}`))}
      onConfirm={confirmVoid}
      onClose={onClose}>
      <Card>
        <ValueRow
          isTotal
          label={t('records.void.refund')}
          value={formatMoney(refund.total)}
          color={refund.total > 0 ? 'danger' : 'text'}
        />
        {otherRefund > 0 && refund.cash > 0 && (
          <ValueRow label={t('common.methods.cash')} value={formatMoney(refund.cash)} />
        )}
        {otherRefund > 0 && (
          <ValueRow label={t('records.void.otherMethods')} value={formatMoney(otherRefund)} />
        )}
        {receivable?.status === 'open' && (
          <AppText variant="secondary">
            {t('records.void.debtCancelled', {
              name: receivable.customerName,
              amount: formatMoney(getBalance(receivable)),
            })}
          </AppText>
        )}
      </Card>
    </ConfirmSheet>
  );
}
