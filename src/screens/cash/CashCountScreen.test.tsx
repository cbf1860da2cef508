import {screen} from '@testing-library/react-native';

import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {fill, press, pressKeys, startTestApp} from '../../../dev/testing/testApp';
import {recordCashEntry} from '../../features/cash/thunks';

// The drawer reveals itself through animated props, which do not reach Jest's tree.
const IN_DRAWER = {includeHiddenElements: true};

let app;

beforeEach(async () => {
  app = await startTestApp();
  await app.dispatch(recordCashEntry({kind: 'opening', amount: 100_000}));
  await app.dispatch(sellProduct(await app.dispatch(addProduct({price: 32_000}))));
});

test('lowers the expected cash by cash taken out, and lists its note', async () => {
  await app.render('CashCount');

  await press('Cash out');
  await pressKeys('7000');
  await fill('Note', 'Ice');
  await press('Save');

  expect(await screen.findByText('Rp125.000')).toBeVisible();
  expect(screen.getByText('Ice')).toBeVisible();
});

test('shows a count with its difference and who counted', async () => {
  await app.render('CashCount');

  await press('Count cash');
  await pressKeys('130000');
  await press('Save');

  expect(await screen.findByText('Counted at 12:00 by Sri')).toBeVisible();
  expect(screen.getByText('Rp2.000 short')).toBeVisible();
});

test('does not mark the only opening entry as replaced after another entry', async () => {
  await app.render('CashCount');

  await app.run(recordCashEntry({kind: 'in', amount: 1000}));

  await screen.findByText('+Rp1.000');
  expect(screen.queryByText('Replaced')).toBeNull();
});

test('keeps the amount when saving fails', async () => {
  await app.render('CashEntry', {kind: 'in'});
  await pressKeys('5000');
  app.services.disk.failNext('setMany');

  await press('Save');

  expect(app.routeName).toBe('CashEntry');
  expect(screen.getByText('Rp5.000')).toBeVisible();
});

test("shares the day's summary", async () => {
  await app.render('CashCount');

  await press('Share the day summary');

  expect(String(app.services.pdfRenderer.renderedHtml)).toContain('Rp132.000');
});

test('shows the cash on hand in the drawer', async () => {
  await app.render();

  await press('Open menu');

  expect(await screen.findByText('Rp132.000', IN_DRAWER)).toBeOnTheScreen();
});

test('hides the cash on hand from a cashier', async () => {
  await app.dispatch(actAs('Cashier'));
  await app.render();

  await press('Open menu');

  expect(screen.queryByText('Cash in drawer', IN_DRAWER)).toBeNull();
});
