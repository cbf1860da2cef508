/** The thunks that browser tests can dispatch by name. */
export * from '../../src/features/account/thunks';
export * from '../../src/features/cart/thunks';
export * from '../../src/features/cash/thunks';
export * from '../../src/features/catalog/categoryThunks';
export * from '../../src/features/catalog/modifierThunks';
export * from '../../src/features/catalog/productThunks';
export * from '../../src/features/orders/thunks';
export * from '../../src/features/photos/thunks';
export * from '../../src/features/receivables/thunks';
export * from '../../src/features/sales/completeSale';
export * from '../../src/features/sales/voidSale';
export * from '../../src/features/settings/thunks';
export * from '../../src/features/staff/thunks';
export * from '../../src/features/stock/thunks';
export * from '../../src/features/sync/thunks';
export * from '../testing/actions';
export {receiveDeactivation} from '../testing/roles';
