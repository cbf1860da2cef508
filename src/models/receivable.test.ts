import {
  allocateRepayment,
  getAmountOwedBack,
  getBalance,
  isOverdue,
  sortLatestClosedFirst,
} from './receivable';

function createDebt(fields = {}) {
  return {
    id: 'debt',
    number: 1,
    amount: 30_000,
    paid: 0,
    status: 'open',
    createdAt: '2027-01-05T05:00:00Z',
    ...fields,
  };
}

test.each([
  [{dueDate: '2027-01-09'}, true],
  [{dueDate: '2027-01-10'}, false],
  [{}, false],
  [{dueDate: '2027-01-09', status: 'paid'}, false],
])('on 10 January, isOverdue for %j is %s', (fields, expected) => {
  expect(isOverdue(createDebt(fields), '2027-01-10')).toBe(expected);
});

test('allocates a repayment by time, whatever the zone of each timestamp', () => {
  const newer = createDebt({id: 'newer', createdAt: '2027-01-05T06:00:00Z'});
  const older = createDebt({id: 'older', createdAt: '2027-01-05T12:00:00+07:00', paid: 10_000});

  expect(allocateRepayment([newer, older], 25_000)).toEqual([
    {receivable: older, amount: 20_000},
    {receivable: newer, amount: 5000},
  ]);
});

test('owes back an overpayment', () => {
  expect(getAmountOwedBack(createDebt({status: 'paid', paid: 40_000}))).toBe(10_000);
});

test('a voided debt has no balance, and owes back what was repaid', () => {
  const debt = createDebt({status: 'cancelled', amount: 40_000, paid: 25_000});

  expect([getBalance(debt), getAmountOwedBack(debt)]).toEqual([0, 25_000]);
});

test('sorts closed debts by the date of closing', () => {
  const closedLater = createDebt({number: 1, closedDate: '2027-01-09'});
  const closedEarlier = createDebt({number: 2, closedDate: '2027-01-06'});

  expect(sortLatestClosedFirst([closedEarlier, closedLater])).toEqual([closedLater, closedEarlier]);
});
