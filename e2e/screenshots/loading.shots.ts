import type {RouteTarget} from '../../src/navigation/useAppNavigation';
import {expect, test, type Device} from '../harness/fixtures';

const TARGETS: Record<string, (saleId: string) => RouteTarget> = {
  transactions: () => ['History'],
  receipt: saleId => ['Receipt', {saleId}],
  sale: saleId => ['SaleDetail', {saleId}],
  'cash-count': () => ['CashCount'],
  reports: () => ['Reports'],
  deletions: () => ['DeletionHistory'],
};

/** Makes a sale and returns its id. The sync leaves nothing else to read or write. */
async function discardCachedFigures(device: Device): Promise<string> {
  const sale = await device.dispatch('sellProduct', await device.dispatch('addProduct'));
  await device.dispatch('syncNow');
  return sale.id;
}

async function captureStates(device: Device, capture: (name: string) => Promise<void>, name: string) {
  await expect(device.page.getByLabel('Loading').first()).toBeVisible();
  await capture(`${name}-loading`);
  await device.setSwitches({areReadsStalled: false, isStorageBroken: true});
  await expect(device.getButton('Retry')).toBeVisible();
  await capture(`${name}-error`);
}

test.beforeEach(({device}) => device.openStore({name: 'Warung Bu Sri'}));

for (const [name, getTarget] of Object.entries(TARGETS)) {
  test(`${name} waits for storage, which then fails`, async ({device, capture}) => {
    await device.press('Cashier', 'tab');
    const saleId = await discardCachedFigures(device);
    await device.setSwitches({areReadsStalled: true});
    await device.navigate(...getTarget(saleId));
    await captureStates(device, capture, name);
  });
}

test('home waits for storage, which then fails', async ({device, capture}) => {
  // A mounted Home keeps its last figures while it reads. A switch of employee mounts a new one.
  const managerId = await device.dispatch('addEmployee', 'Maya', 'Manager');
  await device.press('Cashier', 'tab');
  await discardCachedFigures(device);
  await device.setSwitches({areReadsStalled: true});
  await device.dispatch('switchEmployee', managerId, '2222');
  await captureStates(device, capture, 'home');
});

test('paid debts wait for storage, which then fails', async ({device, capture}) => {
  await discardCachedFigures(device);
  await device.setSwitches({areReadsStalled: true});
  await device.navigate('Receivables');
  await device.press('Paid', 'radio');
  await captureStates(device, capture, 'paid-debts');
});

test('the server refuses a stock history', async ({device, capture}) => {
  const productId = await device.dispatch('addProduct', {stock: 10});
  await device.dispatch('syncNow');
  await device.page.route('**/api/**', route =>
    route.fulfill({status: 500, json: {code: 'internal', message: 'failed'}}),
  );
  await device.navigate('StockHistory', {productId});
  await expect(device.getButton('Retry')).toBeVisible();
  await capture('stock-history-error');
});
