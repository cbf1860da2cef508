import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {storageKeys} from '../../storage/keys';
import {readDashboard} from './dashboardQuery';

let device;

afterEach(() => device.runtime.stop());

async function sellAt(time, price) {
  device.services.clock.timeMs = Date.parse(time);
  return device.dispatch(sellProduct(await device.dispatch(addProduct({price}))));
}

const readRevenue = async date =>
  (await readDashboard(device.createBatch(), date)).days.at(-1).revenue;

test('a sale at 06:15 in Jakarta on 4 March counts on 4 March', async () => {
  device = await startOfflineDevice();

  await sellAt('2027-03-04T06:15:00+07:00', 9000);

  expect([await readRevenue('2027-03-03'), await readRevenue('2027-03-04')]).toEqual([0, 9000]);
});

test('with a day that starts at 04:00, a sale at 00:40 continues Saturday', async () => {
  device = await startOfflineDevice({store: {dayStartHour: 4}});
  await sellAt('2027-01-16T23:50:00+07:00', 20_000);

  const sale = await sellAt('2027-01-17T00:40:00+07:00', 15_000);

  expect([await readRevenue('2027-01-16'), sale.number]).toEqual([35_000, 2]);
});

test('reads neither sales nor their index', async () => {
  device = await startOfflineDevice();
  const sale = await sellAt('2027-01-10T12:00:00+07:00', 9000);
  const readKeys = [];
  device.services.disk.interceptor = async (_, perform, keys) => {
    readKeys.push(...keys);
    return perform();
  };

  await readDashboard(device.createBatch(), sale.businessDate);

  expect(readKeys).toContain(storageKeys.dayTotals(sale.businessDate));
  expect(readKeys).not.toContain(storageKeys.record('sale', sale.id));
  expect(readKeys).not.toContain(storageKeys.dayPage('sale', sale.businessDate, 0));
});
