import {screen} from '@testing-library/react-native';

import {actAs, addProduct} from '../../dev/testing/actions';
import {press, startTestApp} from '../../dev/testing/testApp';

async function startAsCashier() {
  const app = await startTestApp();
  await app.dispatch(actAs('Cashier'));
  return app;
}

function listTabNames() {
  return screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

test('shows the owner every tab', async () => {
  const app = await startTestApp();

  await app.render();

  expect(listTabNames()).toEqual(['Home', 'Cashier', 'Orders', 'History', 'Products']);
});

test('removes the tabs that the new acting employee may not use', async () => {
  const app = await startTestApp();
  await app.render();

  await app.run(actAs('Cashier'));

  expect(listTabNames()).toEqual(['Cashier', 'Orders', 'History']);
});

test('hides the drawer entries that a position may not use', async () => {
  const app = await startAsCashier();
  await app.render();

  await press('Open menu');

  // The drawer reveals itself through animated props, which do not reach Jest's tree.
  const options = {includeHiddenElements: true};
  expect(screen.getByText('Receivables', options)).toBeOnTheScreen();
  expect(screen.queryByText('Deletion history', options)).toBeNull();
});

test('shows the not-permitted state on a screen that was reached without its permission', async () => {
  const app = await startAsCashier();

  await app.render('ProductEdit');

  expect(screen.getByText('Not allowed')).toBeVisible();
});

test('opens a tab from a stack screen', async () => {
  const app = await startTestApp();
  await app.render('Categories');

  await app.navigate('Orders');

  expect(app.routeName).toBe('Orders');
});

test('shows a toast when the server refuses a row', async () => {
  const app = await startTestApp();
  await app.render();
  app.switches.isRefusing = true;

  await app.run(addProduct());

  expect(await screen.findByText('See Sync status in Settings.')).toBeOnTheScreen();
});
