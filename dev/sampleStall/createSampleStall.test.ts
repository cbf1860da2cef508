import {selectProducts} from '../../src/features/catalog/selectors';
import {selectStoredDates} from '../../src/features/days/selectors';
import {selectStockLevels} from '../../src/features/stock/selectors';
import {startTestApp} from '../testing/testApp';
import {createSampleStall} from './createSampleStall';
import {DISHES} from './menu';

test('has 30 days of records', async () => {
  const app = await startTestApp({createStore: createSampleStall()});

  expect(selectStoredDates(app.state)).toHaveLength(30);
});

test("leaves the menu's stock after its sales and voids", async () => {
  const app = await startTestApp({createStore: createSampleStall()});

  const levels = selectStockLevels(app.state);
  const stockByName = Object.fromEntries(
    selectProducts(app.state).map(({id, name}) => [name, levels[id] && levels[id] / 1000]),
  );
  expect(stockByName).toEqual(Object.fromEntries(DISHES.map(({name, stock}) => [name, stock])));
});
