import {selectPermissions} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import type {Permission} from '../../models/permissions';

/** Returns a function that tells whether the acting employee holds every one of `permissions`. */
export function useCanGrant(): (permissions: Permission[]) => boolean {
  const heldPermissions = useAppSelector(selectPermissions);
  return permissions => permissions.every(permission => heldPermissions.includes(permission));
}
