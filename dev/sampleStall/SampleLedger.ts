import {createDayStamp} from '../../src/models/businessDate';
import {createProductLine, type LineOptions} from '../../src/models/line';
import {calculateOrderTotals} from '../../src/models/order';
import type {
  Action,
  CashEntry,
  Discount,
  Line,
  Order,
  Sale,
  Transaction,
} from '../../src/models/types';
import {systemRandom} from '../../src/services/systemRandom';
import type {SampleCatalog} from './catalog';

const BANKNOTE = 10_000;

const createId = systemRandom.createUuid;

export interface Moment {
  timeMs: number;
  employeeId: string;
}

export interface SampleSaleOptions {
  payment?: Omit<Transaction, 'amount'>;
  discount?: Discount;
  name?: string;
  isInProgress?: boolean;
}

/** Collects the actions of the sample's trading, and numbers its orders within each day. */
export class SampleLedger {
  readonly actions: Action[] = [];
  private readonly orderCountByDate = new Map<string, number>();

  constructor(
    private readonly catalog: SampleCatalog,
    private readonly utcOffsetMinutes: number,
  ) {}

  createStamp({timeMs, employeeId}: Moment) {
    return {...createDayStamp(timeMs, this.utcOffsetMinutes, 0), employeeId};
  }

  createLine(dishName: string, quantity = 1, options: LineOptions = {}): Line {
    const product = this.catalog.items.find(({dish}) => dish.name === dishName)?.product;
    if (!product) {
      throw new Error(`the sample menu has no dish named ${dishName}`);
    }
    return createProductLine(createId(), product, {
      variant: product.variants[0],
      quantityThousandths: quantity * 1000,
      ...options,
    });
  }

  sell(
    moment: Moment,
    lines: Line[],
    {payment = {method: 'cash'}, discount, name, isInProgress}: SampleSaleOptions = {},
  ): Sale {
    const {at: paidAt, ...stamp} = this.createStamp(moment);
    const totals = calculateOrderTotals({lines, discount});
    const cashReceived =
      payment.method === 'cash' ? Math.ceil(totals.total / BANKNOTE) * BANKNOTE : undefined;
    const sale = {
      id: createId(),
      orderId: createId(),
      number: this.takeNumber(stamp.businessDate),
      name,
      lines,
      ...totals,
      transactions: [{...payment, amount: totals.total, cashReceived}],
      ...stamp,
      paidAt,
    };
    this.actions.push({completeSale: {sale, isInProgress}});
    return sale;
  }

  saveOrder(moment: Moment, name: string, lines: Line[]): Order {
    const {at, ...stamp} = this.createStamp(moment);
    const number = this.takeNumber(stamp.businessDate);
    const order: Order = {
      id: createId(),
      number,
      name,
      lines,
      status: 'open',
      isInProgress: false,
      ...stamp,
      createdAt: at,
      updatedAt: at,
    };
    this.actions.push({saveOrder: {order, removedLineIds: []}});
    return order;
  }

  cancelOrder(moment: Moment, order: Order, reason: string): void {
    const deletion = {...this.createStamp(moment), reason};
    this.actions.push({
      cancelOrder: {orderId: order.id, lineIds: order.lines.map(line => line.id), deletion},
    });
  }

  voidCashSale(moment: Moment, sale: Sale, reason: string): void {
    const deletion = {...this.createStamp(moment), reason};
    this.actions.push({voidSale: {saleId: sale.id, cashRefund: sale.total, deletion}});
  }

  repay(moment: Moment, sale: Sale, amount: number): void {
    this.actions.push({
      recordRepayment: {
        id: createId(),
        receivableId: sale.id,
        amount,
        method: 'cash',
        ...this.createStamp(moment),
      },
    });
  }

  recordCash(moment: Moment, entry: Pick<CashEntry, 'kind' | 'amount' | 'note'>): void {
    this.actions.push({recordCashEntry: {id: createId(), ...entry, ...this.createStamp(moment)}});
  }

  private takeNumber(businessDate: string): number {
    const number = (this.orderCountByDate.get(businessDate) ?? 0) + 1;
    this.orderCountByDate.set(businessDate, number);
    return number;
  }
}
