import {calculateChange, validatePayment} from './sale';

test('change comes only from the cash part of a split payment', () => {
  const transactions = [
    {method: 'cash', amount: 7000, cashReceived: 10_000},
    {method: 'transfer', amount: 5000},
  ];

  expect(calculateChange({transactions})).toBe(3000);
});

test('a payment keeps only the fields of its method', () => {
  const transaction = {method: 'transfer', amount: 5000, cashReceived: 9000, customerName: 'Budi'};

  expect(validatePayment([transaction], 5000)).toEqual([{method: 'transfer', amount: 5000}]);
});

test.each([
  ['parts that do not add up', [{method: 'cash', amount: 4000}], 'totalChanged'],
  ['too little cash', [{method: 'cash', amount: 5000, cashReceived: 4000}], 'invalidPayment'],
  ['a debt without a customer', [{method: 'receivable', amount: 5000}], 'invalidName'],
  [
    'a due date in the year 3000',
    [{method: 'receivable', amount: 5000, customerName: 'Budi', dueDate: '3000-01-01'}],
    'invalidPayment',
  ],
  [
    'two debts',
    Array(2).fill({method: 'receivable', amount: 2500, customerName: 'Budi'}),
    'invalidPayment',
  ],
])('a payment with %s is refused', (_, transactions, code) => {
  expect(() => validatePayment(transactions, 5000)).toThrow(expect.objectContaining({code}));
});
