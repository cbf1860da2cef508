import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components';
import {selectCart} from '../../features/cart/selectors';
import {saveCartAsOrder} from '../../features/orders/thunks';
import {completeSale} from '../../features/sales/completeSale';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {usePrinting} from '../../hooks/usePrinting';
import {useReceiptContext} from '../../hooks/useReceiptContext';
import type {Cart} from '../../models/cart';
import {calculateOrderTotals, formatOrderNumber} from '../../models/order';
import {buildSaleReceipt} from '../../models/receipt/saleReceipt';
import type {Sale, Transaction} from '../../models/types';

export type Checkout = ReturnType<typeof useCheckout>;

/**
 * Pays or saves the cart. Redux empties the cart before the write ends, and refills it if the write
 * fails, so the returned `cart` stays as it was submitted until the outcome is known.
 */
export function useCheckout() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isBusy} = useAction();
  const {printAutomatically} = usePrinting();
  const receiptContext = useReceiptContext();
  const currentCart = useAppSelector(selectCart);
  const [submittedCart, setSubmittedCart] = useState<Cart>(currentCart);
  const cart = isBusy ? submittedCart : currentCart;

  function submitCart(submit: () => Promise<void>): Promise<boolean> {
    return runAction(() => {
      setSubmittedCart(cart);
      return submit();
    });
  }

  /** Calls `onPaid`, and prints, only after the sale is stored. */
  function payCart(transactions: Transaction[], onPaid: (sale: Sale) => void) {
    return submitCart(async () => {
      const sale = await dispatch(completeSale({saleId: cart.saleId ?? '', transactions}));
      onPaid(sale);
      printAutomatically(buildSaleReceipt(sale, receiptContext));
    });
  }

  function saveOrder() {
    return submitCart(async () => {
      const order = await dispatch(saveCartAsOrder());
      showToast('success', t('selling.cart.saved', {number: formatOrderNumber(order)}));
    });
  }

  return {cart, totals: calculateOrderTotals(cart), isBusy, payCart, saveOrder};
}
