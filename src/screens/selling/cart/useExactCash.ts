import {useEffect, useState} from 'react';

import {useServices} from '../../../context/ServicesContext';
import {isCartInUse} from '../../../models/cart';
import type {Sale} from '../../../models/types';
import type {Checkout} from '../useCheckout';

const CONFIRMATION_DURATION_MS = 8000;

/** Pays the cart in exact cash. `paidSale` is that sale for a few seconds, or until the next. */
export function useExactCash({cart, totals, isBusy, payCart}: Checkout) {
  const {clock} = useServices();
  const [paidSale, setPaidSale] = useState<Sale>();

  if (paidSale && !isBusy && isCartInUse(cart)) {
    setPaidSale(undefined);
  }

  useEffect(
    () => paidSale && clock.schedule(() => setPaidSale(undefined), CONFIRMATION_DURATION_MS),
    [clock, paidSale],
  );

  return {
    paidSale,
    payExactCash: () => payCart([{method: 'cash', amount: totals.total}], setPaidSale),
  };
}
