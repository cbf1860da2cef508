import type {Employee, Position} from './types';

export const POSITION_PERMISSIONS = [
  'canSell',
  'canEditProducts',
  'canEditStock',
  'canViewReports',
  'canDelete',
  'canManageEmployees',
] as const;

export type PositionPermission = (typeof POSITION_PERMISSIONS)[number];

/** `isOwner` guards store settings, referral, devices, sign-out and account deletion. */
export type Permission = PositionPermission | 'isOwner';

export type PositionPermissions = Record<PositionPermission, boolean>;

export const CASHIER_PERMISSIONS: PositionPermissions = {
  canSell: true,
  canEditProducts: false,
  canEditStock: false,
  canViewReports: false,
  canDelete: false,
  canManageEmployees: false,
};

export const MANAGER_PERMISSIONS: PositionPermissions = {
  ...CASHIER_PERMISSIONS,
  canEditProducts: true,
  canEditStock: true,
  canViewReports: true,
};

export function listPositionPermissions(position: PositionPermissions | undefined): Permission[] {
  return POSITION_PERMISSIONS.filter(permission => position?.[permission]);
}

export function listEmployeePermissions(
  employee: Pick<Employee, 'isOwner' | 'positionId'>,
  positionsById: Record<string, Position>,
): Permission[] {
  if (employee.isOwner) {
    return [...POSITION_PERMISSIONS, 'isOwner'];
  }
  return listPositionPermissions(positionsById[employee.positionId ?? '']);
}
