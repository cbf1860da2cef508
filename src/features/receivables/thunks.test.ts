import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {actWithPermissions} from '../../../dev/testing/actWithPermissions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {cashEntries} from '../../storage/collections';
import {selectCustomerDebt} from './selectors';
import {recordRepayment} from './thunks';

let device;
let receivableIds;

beforeEach(async () => {
  device = await startOfflineDevice();
  const productId = await device.dispatch(addProduct({price: 30_000}));
  const sale = await device.dispatch(
    sellProduct(productId, 1, {method: 'receivable', customerName: 'Budi'}),
  );
  receivableIds = [sale.id];
});

afterEach(() => device.runtime.stop());

const repay = (amount, method = 'cash') =>
  device.dispatch(recordRepayment({receivableIds, amount, method}));

test.each([0, 30_001])('refuses a repayment of %i on a balance of 30,000', async amount => {
  await expect(repay(amount)).rejects.toMatchObject({code: 'exceedsBalance'});
});

test('only a cash repayment goes into the drawer', async () => {
  await repay(10_000, 'cash');
  await repay(5000, 'transfer');

  const entries = await cashEntries.listRecords(device.createBatch(), ['2027-01-10']);
  expect(entries).toMatchObject([{kind: 'repayment', amount: 10_000}]);
});

test.each(['canSell', 'canViewReports'])('%s allows a repayment', async permission => {
  await device.dispatch(actWithPermissions(permission));

  await repay(10_000);

  expect(selectCustomerDebt(device.state, 'Budi').balance).toBe(20_000);
});

test('refuses a repayment from a position that neither sells nor views reports', async () => {
  await device.dispatch(actWithPermissions('canEditStock'));

  await expect(repay(10_000)).rejects.toMatchObject({code: 'notPermitted'});
});
