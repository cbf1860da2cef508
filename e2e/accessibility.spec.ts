import AxeBuilder from '@axe-core/playwright';

import type {RouteTarget} from '../src/navigation/useAppNavigation';
import {expect, test, type Device} from './harness/fixtures';

const AXE_OPTIONS = {
  rules: {
    // Requires a role on everything that can be pressed.
    'focus-order-semantics': {enabled: true},
  },
  // Phones announce the value of a button, such as a date field's date. ARIA has no equivalent.
  checks: {'aria-allowed-attr': {options: {button: ['aria-valuetext']}}},
};

/** Checks names, roles, states and contrast on the top screen or sheet, in both themes. */
async function expectNoViolations({page}: Device, stateName: string) {
  await expect(page.locator('[aria-busy="true"]').filter({visible: true})).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    // The theme is rendered in the frame after the media query changes.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const {violations} = await new AxeBuilder({page})
      .options(AXE_OPTIONS)
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .exclude('[aria-hidden="true"]')
      // A picker is transparent, over a label that the app draws.
      .exclude('select')
      // react-native-web brackets a modal with two empty focus stops.
      .exclude('[role="presentation"]:empty')
      .setLegacyMode()
      .analyze();
    const messages = violations.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    expect.soft(messages, `${stateName}, ${colorScheme}`).toEqual([]);
  }
}

test('every screen of a store passes the accessibility rules', async ({device}) => {
  test.slow();
  await device.openSampleStall();
  const productId = await device.dispatch('addProduct', {stock: 10});
  const {id: saleId} = await device.dispatch('sellProduct', productId);
  await device.dispatch('addProductToCart', productId);
  const targets: RouteTarget[] = [
    ['Home'],
    ['Cashier'],
    ['Orders'],
    ['History'],
    ['Products'],
    ['Payment'],
    ['Receipt', {saleId}],
    ['SaleDetail', {saleId}],
    ['ProductEdit', {productId}],
    ['StockAdjust', {productId}],
    ['StockHistory', {productId}],
    ['Categories'],
    ['ModifierGroups'],
    ['ModifierGroupEdit'],
    ['MenuImport'],
    ['Receivables'],
    ['CustomerDebts', {customerName: 'Budi'}],
    ['Repayment', {customerName: 'Budi'}],
    ['CashCount'],
    ['CashEntry', {kind: 'out'}],
    ['Reports'],
    ['DeletionHistory'],
    ['Employees'],
    ['EmployeeEdit'],
    ['PositionEdit'],
    ['EmployeeSwitch'],
    ['Referral'],
    ['Feedback'],
    ['Devices'],
    ['AccountDeletion'],
    ['Settings'],
    ['StoreSettings'],
    ['PrinterSettings'],
    ['SyncStatus'],
    ['Licenses'],
  ];

  for (const target of targets) {
    await device.navigate('Home');
    await device.navigate(...target);
    await expectNoViolations(device, target[0]);
  }
});

test('the sheets of a sale pass the accessibility rules', async ({device}) => {
  await device.openSampleStall();
  await device.press('Cashier', 'tab');

  await device.press(/^Mie Ayam,/);
  await expectNoViolations(device, 'product options');
  await device.press(/^Add ·/);
  await device.press(/^Open cart/);
  await expectNoViolations(device, 'cart');
  await device.press('Pay');
  await device.press('Pay later', 'radio');
  await expectNoViolations(device, 'pay later');
});

test('the sign-in screens pass the accessibility rules', async ({device}) => {
  await device.getButton('Sign in with email').waitFor();
  await expectNoViolations(device, 'welcome');
  await device.press('Sign in with email');
  await device.fill('Email', device.email);
  await expectNoViolations(device, 'email');
  await device.press('Send code');
  await device.getText('Check your email').waitFor();
  await expectNoViolations(device, 'code');
  await device.fill('Code', await device.getEmailedCode());
  await device.getButton('Open my stall').waitFor();
  await expectNoViolations(device, 'store setup');
});
