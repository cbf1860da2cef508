import {act, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {press, startTestApp} from '../../dev/testing/testApp';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Cashier', 'Search the menu'],
  ['History', 'Search'],
  ['Receivables', 'Search'],
])('the back button closes the search field of %s', async (routeName, buttonName) => {
  const app = await startTestApp();
  await app.render(routeName);
  await press(buttonName);

  await act(async () => app.services.backButton.press());

  expect(screen.getByRole('button', {name: buttonName})).toBeVisible();
  expect(screen.queryByDisplayValue('')).toBeNull();
});

test('the search field of a hidden tab leaves the back button to the navigator', async () => {
  const app = await startTestApp();
  await app.render('Cashier');
  await press('Search the menu');

  await press('Orders', 'tab');

  expect(app.services.backButton.press()).toBe(false);
});

test('opening a screen closes the keyboard', async () => {
  const app = await startTestApp();
  await app.render('Cashier');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await press('Switch employee');

  expect(dismiss).toHaveBeenCalled();
});
