import {randomUUID} from 'node:crypto';
import {receiveChanges, startOfflineDevice} from '../../dev/testing/offlineDevice';
import {MAX_OPEN_ORDER_COUNT, MAX_OPEN_RECEIVABLE_COUNT, MAX_PRODUCT_COUNT} from '../models/limits';
import {createProductDraft} from '../models/product';
import {createRange} from '../utils/collections';
import {getAccountDatabaseName} from './keys';

const LONG_NAME = '🍜'.repeat(80);

const createRecords = (count, getFields) =>
  createRange(0, count).map(() => ({id: randomUUID(), name: LONG_NAME, ...getFields()}));

const changesAtLimits = {
  products: createRecords(MAX_PRODUCT_COUNT, () =>
    createProductDraft({price: 900_000_000, variants: createRecords(2, () => ({priceDelta: 1}))}),
  ),
  orders: createRecords(MAX_OPEN_ORDER_COUNT, () => ({
    status: 'open',
    businessDate: '2027-01-10',
    lines: createRecords(200, () => ({lineTotal: 1})),
  })),
  receivables: createRecords(MAX_OPEN_RECEIVABLE_COUNT, () => ({status: 'open', repayments: []})),
};

let device;

beforeAll(async () => {
  device = await startOfflineDevice();
  await device.dispatch(receiveChanges(changesAtLimits));
  await device.restart();
}, 60_000);

afterAll(() => device.runtime.stop());

const listValues = () => [
  ...device.services.disk.getEntries(getAccountDatabaseName(device.account.id)).values(),
];

test('keeps every value under 1 MB at the limits of a store', () => {
  expect(Math.max(...listValues().map(value => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
});

test('never splits a character between two values', () => {
  expect(listValues().filter(value => !value.isWellFormed())).toHaveLength(0);
});

test('reads a slice back whole from its chunks', () => {
  expect(Object.values(device.state.products.byId)).toEqual(changesAtLimits.products);
});
