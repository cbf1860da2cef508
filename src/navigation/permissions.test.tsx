import {screen} from '@testing-library/react-native';

import {
  ALL_ROLES,
  assumeRole,
  CASHIER_AND_UP,
  MANAGER_AND_UP,
  OWNER,
} from '../../dev/testing/roles';
import {startTestApp} from '../../dev/testing/testApp';
import {selectPermissions} from '../features/staff/selectors';
import {findPermittedRoutes, STACK_SCREENS, TABS} from './registry';

const ROLES_BY_ROUTE = {
  AccountDeletion: OWNER,
  CashCount: MANAGER_AND_UP,
  CashEntry: MANAGER_AND_UP,
  Cashier: CASHIER_AND_UP,
  Categories: MANAGER_AND_UP,
  CustomerDebts: CASHIER_AND_UP,
  DeletionHistory: MANAGER_AND_UP,
  Devices: OWNER,
  EmployeeEdit: OWNER,
  EmployeeSwitch: ALL_ROLES,
  Employees: OWNER,
  Feedback: CASHIER_AND_UP,
  History: CASHIER_AND_UP,
  Home: MANAGER_AND_UP,
  Licenses: CASHIER_AND_UP,
  MenuImport: MANAGER_AND_UP,
  ModifierGroupEdit: MANAGER_AND_UP,
  ModifierGroups: MANAGER_AND_UP,
  Orders: CASHIER_AND_UP,
  Payment: CASHIER_AND_UP,
  PositionEdit: OWNER,
  PrinterSettings: CASHIER_AND_UP,
  ProductEdit: MANAGER_AND_UP,
  Products: MANAGER_AND_UP,
  Receipt: CASHIER_AND_UP,
  Receivables: CASHIER_AND_UP,
  Referral: OWNER,
  Repayment: CASHIER_AND_UP,
  Reports: MANAGER_AND_UP,
  SaleDetail: CASHIER_AND_UP,
  Settings: CASHIER_AND_UP,
  StockAdjust: MANAGER_AND_UP,
  StockHistory: MANAGER_AND_UP,
  StoreSettings: OWNER,
  SyncStatus: CASHIER_AND_UP,
};

const listNames = routes => routes.map(route => route.name).sort();
const filterAllowed = (routes, role) =>
  routes.filter(({name}) => ROLES_BY_ROUTE[name].includes(role));
const filterRefused = (routes, role) =>
  routes.filter(({name}) => !ROLES_BY_ROUTE[name].includes(role));
const ROUTES = [...TABS, ...STACK_SCREENS];

async function startAs(role) {
  const app = await startTestApp();
  await app.dispatch(assumeRole(role));
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the table has a row for every registered route', () => {
  expect(Object.keys(ROLES_BY_ROUTE).sort()).toEqual(listNames(ROUTES));
});

test.each(CASHIER_AND_UP)('the %s may open exactly the routes in the table', async role => {
  const app = await startAs(role);

  const permittedNames = [...findPermittedRoutes(selectPermissions(app.state))].sort();

  expect(permittedNames).toEqual(listNames(filterAllowed(ROUTES, role)));
});

test.each(CASHIER_AND_UP)('the %s has exactly the tabs in the table', async role => {
  const app = await startAs(role);

  await app.render();

  const tabNames = screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
  expect(tabNames.sort()).toEqual(listNames(filterAllowed(TABS, role)));
});

test.each(['manager', 'cashier'])('the %s sees "Not allowed" on every other screen', async role => {
  const app = await startAs(role);
  await app.render();

  for (const {name} of filterRefused(STACK_SCREENS, role)) {
    await app.navigate(name);
    expect([app.routeName, screen.queryAllByText('Not allowed').length]).toEqual([name, 1]);
    await app.navigate('Cashier');
  }
});

test('a switched-out phone opens nothing but the employee switch', async () => {
  const app = await startAs('switchedOut');
  await app.render();
  // React Navigation logs each action that no navigator handles.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  for (const {name} of filterRefused(ROUTES, 'switchedOut')) {
    await app.navigate(name);
    expect(app.routeName).toBe('EmployeeSwitch');
  }
});
