import {useCallback} from 'react';

import type {AppThunk} from '../../features/types';
import {useAppDispatch} from '../../hooks/redux';
import {useErrorToast} from '../../hooks/useAction';

/**
 * Returns a function that runs a cart edit, shows its failure, and resolves true on success.
 * Unlike `useAction`, it drops no call while another runs, because every fast tap must count.
 */
export function useCartEdit(): (edit: AppThunk) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  return useCallback(
    async edit => {
      try {
        await dispatch(edit);
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [dispatch, showErrorToast],
  );
}
