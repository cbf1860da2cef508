import {receiveChanges, startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {deletionLogs} from '../../storage/collections';

const ORDER = {id: 'order', number: 1, businessDate: '2027-01-10', lines: []};

let device;

beforeEach(async () => {
  device = await startOfflineDevice();
  const log = {id: ORDER.id, entity: 'order', deletion: {businessDate: ORDER.businessDate}};
  await device.dispatch(receiveChanges({deletionLogs: [log]}));
});

afterEach(() => device.runtime.stop());

const listLogs = () => deletionLogs.listRecords(device.createBatch(), [ORDER.businessDate]);

test('withdraws the log of a cancellation that a payment has beaten', async () => {
  await device.dispatch(receiveChanges({orders: [{...ORDER, status: 'paid', saleId: 'sale'}]}));

  expect(await listLogs()).toEqual([]);
});

test('keeps the log when the order is edited before its cancellation arrives', async () => {
  await device.dispatch(receiveChanges({orders: [{...ORDER, status: 'open'}]}));

  expect(await listLogs()).toHaveLength(1);
});
