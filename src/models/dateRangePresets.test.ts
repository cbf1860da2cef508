import {resolveDateRange} from './dateRangePresets';

test.each([
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['last7Days', '2028-02-24', '2028-03-01'],
  ['last30Days', '2028-02-01', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
])('resolves %s on the day after a leap day', (preset, from, to) => {
  expect(resolveDateRange(preset, '2028-03-01')).toEqual({from, to});
});
