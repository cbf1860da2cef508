import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {selectCart} from '../../../features/cart/selectors';
import {releaseUneditedOrder} from '../../../features/cart/thunks';
import {openOrderInCart} from '../../../features/orders/thunks';
import {useAppDispatch, useReduxStore} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {ActionError} from '../../../models/actionError';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCartEdit} from '../useCartEdit';
import {UnsavedCartSheet} from './components/UnsavedCartSheet';

interface OpenRequest {
  orderId: string;
  route: 'Cashier' | 'Payment';
}

/** Loads an order into the cart, and goes on to edit or pay it. Render `unsavedCartSheet`. */
export function useOrderOpener() {
  const dispatch = useAppDispatch();
  const reduxStore = useReduxStore();
  const editCart = useCartEdit();
  const {navigate} = useAppNavigation();
  const {runAction} = useAction();
  const [blockedRequest, setBlockedRequest] = useState<OpenRequest>();

  // After backing out of a payment, the next customer's items must not join that order.
  useFocusEffect(
    useCallback(() => {
      if (selectCart(reduxStore.getState()).savedOrder) {
        void editCart(releaseUneditedOrder());
      }
    }, [editCart, reduxStore]),
  );

  function openOrder(request: OpenRequest) {
    setBlockedRequest(undefined);
    void runAction(
      async () => {
        await dispatch(openOrderInCart(request.orderId));
        navigate(request.route);
      },
      (error, showErrorToast) => {
        if (error instanceof ActionError && error.code === 'cartNotEmpty') {
          setBlockedRequest(request);
        } else {
          showErrorToast(error);
        }
      },
    );
  }

  return {
    openOrder,
    unsavedCartSheet: blockedRequest && (
      <UnsavedCartSheet
        onCartEmptied={() => openOrder(blockedRequest)}
        onClose={() => setBlockedRequest(undefined)}
      />
    ),
  };
}
