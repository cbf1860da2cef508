import {randomUUID} from 'node:crypto';
import type {Sale} from '../../src/models/types';

/** Returns a one-line cash sale of `total` at noon in Jakarta, as a pull would deliver it. */
export function createTestSale({
  total = 10_000,
  businessDate = '2027-01-10',
  ...fields
}: Partial<Sale> = {}): Sale {
  return {
    id: randomUUID(),
    orderId: randomUUID(),
    number: 1,
    lines: [
      {
        id: randomUUID(),
        name: 'Noodles',
        unitPrice: total,
        quantityThousandths: 1000,
        lineTotal: total,
      },
    ],
    subtotal: total,
    discount: 0,
    total,
    transactions: [{method: 'cash', amount: total, cashReceived: total}],
    employeeId: randomUUID(),
    businessDate,
    utcOffsetMinutes: 420,
    paidAt: `${businessDate}T12:00:00+07:00`,
    ...fields,
  };
}
