import {savePosition} from '../../src/features/staff/thunks';
import type {AppThunk} from '../../src/features/types';
import {CASHIER_PERMISSIONS, type PositionPermission} from '../../src/models/permissions';
import {actAs} from './actions';

/** Makes an employee whose position has exactly `permissions` the acting employee. */
export function actWithPermissions(...permissions: PositionPermission[]): AppThunk {
  return async (dispatch, _, {services}) => {
    const position = {
      ...CASHIER_PERMISSIONS,
      canSell: false,
      id: services.random.createUuid(),
      name: 'Custom',
    };
    permissions.forEach(permission => (position[permission] = true));
    await dispatch(savePosition(position));
    await dispatch(actAs(position.name));
  };
}
