import {evaluateTender} from './tender';

test('records cash above the amount due as received, not as paid', () => {
  expect(evaluateTender({method: 'cash', amount: 20_000}, 12_000, false)).toEqual({
    status: 'full',
    transaction: {method: 'cash', amount: 12_000, cashReceived: 20_000},
  });
});

test.each([
  ['insufficient', 'cash', 10_000, false],
  ['partial', 'cash', 10_000, true],
  ['insufficient', 'transfer', 0, true],
  ['full', 'ewallet', 12_000, true],
  ['excessive', 'transfer', 13_000, true],
  ['unnamed', 'receivable', 12_000, false],
])(
  'is %s for %s of %i on 12,000 when allowsPartial is %s',
  (expected, method, amount, allowsPartial) => {
    expect(evaluateTender({method, amount}, 12_000, allowsPartial).status).toBe(expected);
  },
);
