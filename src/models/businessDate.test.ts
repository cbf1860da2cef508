import {countDays, createDayStamp, getNextUpdatedAt} from './businessDate';

const JAKARTA_OFFSET_MINUTES = 420;

test('counts 06:15 in Jakarta on the local date, not the UTC date', () => {
  const stamp = createDayStamp(Date.parse('2027-03-04T06:15+07:00'), JAKARTA_OFFSET_MINUTES, 0);

  expect(stamp.businessDate).toBe('2027-03-04');
});

test('counts a time before the start hour on the previous date', () => {
  const stamp = createDayStamp(Date.parse('2027-03-07T00:40+07:00'), JAKARTA_OFFSET_MINUTES, 4);

  expect(stamp.businessDate).toBe('2027-03-06');
});

test('counts both ends of a range', () => {
  expect(countDays({from: '2028-02-01', to: '2028-03-01'})).toBe(30);
});

test('advances updatedAt when the clock is behind the previous write', () => {
  const updatedAt = getNextUpdatedAt(Date.parse('2020-01-01'), '2027-01-01T07:00:00+07:00');

  expect(updatedAt).toBe('2027-01-01T00:00:00.001Z');
});
