import vectors from '../../../test-vectors/report.json';
import {receiveChanges, startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {loadSalesReport} from './reportQuery';

let device;

beforeEach(async () => {
  device = await startOfflineDevice();
  await device.dispatch(receiveChanges({sales: vectors.sales}));
});

afterEach(() => device.runtime.stop());

test('builds the report of the shared vectors from daily summaries', async () => {
  const report = await device.dispatch(loadSalesReport({from: '2027-03-01', to: '2027-03-31'}));

  expect(report).toEqual(vectors.expected);
});

test('fails offline, rather than sum part of a range that begins before the window', async () => {
  const report = device.dispatch(loadSalesReport({from: '2026-01-01', to: '2027-03-31'}));

  await expect(report).rejects.toMatchObject({name: 'ApiError'});
});
