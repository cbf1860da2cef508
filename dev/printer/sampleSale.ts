import {createI18n} from '../../src/i18n';
import {withQuantity} from '../../src/models/line';
import {calculateOrderTotals} from '../../src/models/order';
import type {ReceiptContext} from '../../src/models/receipt/context';
import type {Line, Sale} from '../../src/models/types';

const i18n = createI18n('en');

export const SAMPLE_RECEIPT_CONTEXT: ReceiptContext = {
  store: {
    name: 'Warung Pagi',
    receiptFooter: 'Terima kasih, sampai jumpa!',
    currency: 'IDR',
    currencyExponent: 0,
    locale: 'id-ID',
    dayStartHour: 0,
    tracksPreparation: false,
    updatedAt: '2027-01-01T00:00:00Z',
  },
  translate: (label, values) => i18n.t(`printing.receipt.${label}`, {replace: values}),
  formatDate: date => date,
  formatDateTime: timestamp => timestamp.slice(0, 10),
  findEmployeeName: () => 'Sri',
};

export function createSampleLine(
  name: string,
  unitPrice: number,
  fields: Partial<Line> = {},
): Line {
  return withQuantity({id: name, name, unitPrice, ...fields}, fields.quantityThousandths ?? 1000);
}

/** Returns a sale of `lines` that was paid in exact cash, unless `fields` says otherwise. */
export function createSampleSale(lines: Line[], fields: Partial<Sale> = {}): Sale {
  const totals = calculateOrderTotals({
    lines,
    discount: {kind: 'amount', value: fields.discount ?? 0},
  });
  return {
    id: 'sale',
    orderId: 'order',
    number: 49,
    lines,
    ...totals,
    transactions: [{method: 'cash', amount: totals.total, cashReceived: totals.total}],
    employeeId: 'employee',
    businessDate: '2027-01-10',
    utcOffsetMinutes: 420,
    paidAt: '2027-01-10T05:24:00Z',
    ...fields,
  };
}

/** A sale that uses every part of the receipt. */
export const FULL_SAMPLE_SALE = createSampleSale(
  [
    createSampleLine('Nasi Goreng Kambing Spesial Telur Dadar', 28_000),
    createSampleLine('Mie Ayam', 21_000, {
      quantityThousandths: 2000,
      variantName: 'Large',
      modifierNames: ['Hot', 'Egg'],
      note: 'No spring onion',
    }),
    createSampleLine('Kerupuk', 12_500, {quantityThousandths: 1005, unitLabel: 'kg'}),
  ],
  {
    deviceLetter: 'B',
    name: 'Table 4',
    note: 'Take away',
    discount: 2563,
    transactions: [
      {method: 'cash', amount: 45_000, cashReceived: 50_000},
      {method: 'receivable', amount: 35_000, customerName: 'Budi', dueDate: '2027-01-17'},
    ],
  },
);
