import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {startOfflineDevice} from '../../dev/testing/offlineDevice';
import {
  ALL_ROLES,
  assumeRole,
  CASHIER_AND_UP,
  MANAGER_AND_UP,
  OWNER,
} from '../../dev/testing/roles';

const ROLES_BY_THUNK = {
  addCustomAmountToCart: CASHIER_AND_UP,
  addProductToCart: CASHIER_AND_UP,
  adjustStock: MANAGER_AND_UP,
  cancelOrder: CASHIER_AND_UP,
  claimReferral: OWNER,
  clearCart: CASHIER_AND_UP,
  completeSale: CASHIER_AND_UP,
  deleteCategory: MANAGER_AND_UP,
  deleteModifierGroup: MANAGER_AND_UP,
  deletePosition: OWNER,
  deleteProduct: MANAGER_AND_UP,
  discardRejectedRows: OWNER,
  dismissCartNotice: CASHIER_AND_UP,
  downloadReportPdf: MANAGER_AND_UP,
  exportTransactions: MANAGER_AND_UP,
  importMenu: MANAGER_AND_UP,
  loadPhotoUri: ALL_ROLES,
  loadSaleDetails: ALL_ROLES,
  loadSalesReport: MANAGER_AND_UP,
  markOrderReady: CASHIER_AND_UP,
  openOrderInCart: CASHIER_AND_UP,
  recordCashEntry: MANAGER_AND_UP,
  recordRepayment: CASHIER_AND_UP,
  releaseUneditedOrder: CASHIER_AND_UP,
  removeCartLine: CASHIER_AND_UP,
  reorderCategories: MANAGER_AND_UP,
  requestAccountDeletion: OWNER,
  requestPinResetCode: ALL_ROLES,
  resetOwnerPin: ALL_ROLES,
  retryRejectedRows: ALL_ROLES,
  saveCartAsOrder: CASHIER_AND_UP,
  saveCategories: MANAGER_AND_UP,
  saveEmployee: OWNER,
  saveModifierGroup: MANAGER_AND_UP,
  savePhoto: MANAGER_AND_UP,
  savePosition: OWNER,
  saveProducts: MANAGER_AND_UP,
  sendFeedback: ALL_ROLES,
  setCartDiscount: CASHIER_AND_UP,
  setCartName: CASHIER_AND_UP,
  setCartNote: CASHIER_AND_UP,
  setProductSoldOut: MANAGER_AND_UP,
  setUpStore: ALL_ROLES,
  signOutDevice: OWNER,
  stepCartLineQuantity: CASHIER_AND_UP,
  switchEmployee: ALL_ROLES,
  syncNow: ALL_ROLES,
  updateCartLine: CASHIER_AND_UP,
  updateStore: OWNER,
  voidSale: OWNER,
};

/** Finds every exported function that returns an `AppThunk`, so that a new one cannot be missed. */
function findThunks() {
  const filePaths = readdirSync(__dirname, {recursive: true})
    .filter(fileName => /(?<!\.test)\.ts$/.test(fileName))
    .map(fileName => path.join(__dirname, fileName));
  return filePaths.flatMap(filePath =>
    [...readFileSync(filePath, 'utf8').matchAll(/^export function (\w+)\([^]*?\): (\w+)/gm)]
      .filter(([, , returnType]) => returnType === 'AppThunk')
      .map(([, name]) => [name, require(filePath)[name]]),
  );
}

const thunksByName = Object.fromEntries(findThunks());

test('the table has a row for every thunk', () => {
  expect(Object.keys(ROLES_BY_THUNK).sort()).toEqual(Object.keys(thunksByName).sort());
});

describe.each(ALL_ROLES)('%s', role => {
  let device;

  beforeAll(async () => {
    device = await startOfflineDevice();
    await device.dispatch(assumeRole(role));
  });

  afterAll(() => device.runtime.stop());

  // The permission check comes first, so empty arguments fail in some other way once it passes.
  test.each(Object.keys(ROLES_BY_THUNK))('%s follows the table', async name => {
    const [outcome] = await Promise.allSettled([device.dispatch(thunksByName[name]({}, {}))]);

    const isPermitted = outcome.reason?.code !== 'notPermitted';
    expect(isPermitted).toBe(ROLES_BY_THUNK[name].includes(role));
  });
});
