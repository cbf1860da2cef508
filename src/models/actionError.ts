export type ActionErrorCode =
  | 'notPermitted'
  | 'notFound'
  | 'storageFailed'
  | 'invalidName'
  | 'noteTooLong'
  | 'reasonRequired'
  | 'invalidPrice'
  | 'invalidAmount'
  | 'invalidQuantity'
  | 'invalidStock'
  | 'productLimit'
  | 'variantLimit'
  | 'modifierLimit'
  | 'openOrderLimit'
  | 'receivableLimit'
  | 'lineLimit'
  | 'orderTooLarge'
  | 'photoTooLarge'
  | 'employeeLimit'
  | 'invalidPin'
  | 'ownerPinRequired'
  | 'positionInUse'
  | 'currencyLocked'
  | 'soldOut'
  | 'cartEmpty'
  | 'cartNotEmpty'
  | 'totalChanged'
  | 'invalidPayment'
  | 'exceedsBalance';

/** A refused or failed user action. Nothing was changed. Screens translate `code`. */
export class ActionError extends Error {
  constructor(
    readonly code: ActionErrorCode,
    message: string,
    options?: {cause: unknown},
  ) {
    super(message, options);
    this.name = 'ActionError';
  }
}

/** Throws an `ActionError` with `code` unless `value` is an integer from `minimum` to `maximum`. */
export function assertInRange(
  code: ActionErrorCode,
  value: number,
  minimum: number,
  maximum: number,
): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new ActionError(code, `expected an integer from ${minimum} to ${maximum}, got ${value}`);
  }
}
