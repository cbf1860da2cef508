import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectStore} from '../features/settings/selectors';
import {selectHasPermission} from '../features/staff/selectors';
import type {AppDispatch, RootState} from '../features/types';
import type {MoneyFormat} from '../models/money';
import type {Permission} from '../models/permissions';
import type {ReduxStore} from '../runtime/persistedStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useReduxStore = useStore.withTypes<ReduxStore>();

export function useMoneyFormat(): MoneyFormat {
  return useAppSelector(selectStore);
}

export function usePermission(permission: Permission): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}
