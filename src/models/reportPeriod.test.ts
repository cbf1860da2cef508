import {getPeriodContaining, getReportRanges, stepPeriod} from './reportPeriod';

test('starts the week of a Sunday on the Monday before', () => {
  expect(getPeriodContaining('week', '2027-01-10')).toMatchObject({
    from: '2027-01-04',
    to: '2027-01-10',
  });
});

test('steps back to a whole month of another length', () => {
  const march = getPeriodContaining('month', '2028-03-31');

  expect(stepPeriod(march, -1)).toMatchObject({from: '2028-02-01', to: '2028-02-29'});
});

test.each([
  ['2027-01-10', '2026-12-10'],
  ['2027-03-30', '2027-02-28'],
])('compares the month up to %s with the last one up to %s', (today, expected) => {
  const ranges = getReportRanges(getPeriodContaining('month', today), today);

  expect([ranges.current.to, ranges.previous.to]).toEqual([today, expected]);
});

test('compares a custom range with as many days before it', () => {
  const {previous} = getReportRanges(
    {unit: 'custom', from: '2027-01-05', to: '2027-01-07'},
    '2027-01-10',
  );

  expect(previous).toEqual({from: '2027-01-02', to: '2027-01-04'});
});
