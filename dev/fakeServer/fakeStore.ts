import {formatOrderNumber, calculateOrderTotals} from '../../src/models/order';
import {addRepayment, createReceivable} from '../../src/models/receivable';
import {listLineDeltas, toStockDelta, type StockDelta} from '../../src/models/stock';
import type {Action, Changes, Deletion, DeletionLog, Schemas, Store} from '../../src/models/types';

type Kind = Exclude<keyof Changes, 'store'>;
type RecordOf<K extends Kind> = NonNullable<Changes[K]>[number];

interface Entry {
  kind: Kind;
  record: {id: string};
  revision: number;
}

/** One store's records. It applies each action as it comes, and has no conflict rules. */
export class FakeStore {
  revision = 0;
  readonly appliedRowIds = new Set<string>();
  /** Ordered by revision. */
  private readonly entries = new Map<string, Entry>();
  private store: Store;

  constructor({store, owner, positions}: Schemas['StoreSetup']) {
    this.store = store;
    this.put('employees', owner);
    positions.forEach(position => this.put('positions', position));
  }

  listEntries(): Entry[] {
    return [...this.entries.values()];
  }

  toChanges(entries: Entry[]): Changes {
    const lists: Record<string, Entry['record'][]> = {};
    entries.forEach(({kind, record}) => (lists[kind] ??= []).push(record));
    return {store: this.store, ...lists};
  }

  /** Throws when `action` names a record that does not exist. */
  apply(action: Action): void {
    const {saveProduct, deleteProduct, adjustStock, markOrderReady, recordRepayment} = action;
    this.revision += 1;
    this.store = action.saveStore ?? this.store;
    this.put('positions', action.savePosition);
    this.put('employees', action.saveEmployee);
    this.put('categories', action.saveCategory);
    this.put('modifierGroups', action.saveModifierGroup);
    this.put('cashEntries', action.recordCashEntry);
    this.put('products', saveProduct?.product);
    this.moveStock(
      (adjustStock ? [adjustStock] : (saveProduct?.movements ?? [])).map(toStockDelta),
    );

    if (deleteProduct) {
      const {productId, deletion} = deleteProduct;
      const product = this.get('products', productId);
      this.put('products', {...product, deletedAt: deletion.at});
      this.logDeletion(deletion, {
        id: productId,
        entity: 'product',
        title: product.name,
        amount: product.price,
        lines: [],
      });
    } else if (markOrderReady) {
      this.put('orders', {...this.get('orders', markOrderReady.orderId), isInProgress: false});
    } else if (recordRepayment) {
      const {receivableId, method, ...cashEntry} = recordRepayment;
      this.put('receivables', addRepayment(this.get('receivables', receivableId), recordRepayment));
      this.put('cashEntries', method === 'cash' ? {...cashEntry, kind: 'repayment'} : undefined);
    } else if (action.saveOrder) {
      this.saveOrder(action.saveOrder);
    } else if (action.cancelOrder) {
      this.cancelOrder(action.cancelOrder);
    } else if (action.completeSale) {
      this.completeSale(action.completeSale);
    } else if (action.voidSale) {
      this.voidSale(action.voidSale);
    }
  }

  private saveOrder({order, removedLineIds}: Schemas['OrderSave']): void {
    const lines = [...(this.find('orders', order.id)?.lines ?? []), ...order.lines];
    const linesById = new Map(lines.map(line => [line.id, line]));
    removedLineIds.forEach(lineId => linesById.delete(lineId));
    this.put('orders', {...order, lines: [...linesById.values()]});
  }

  private cancelOrder({orderId, deletion}: Schemas['OrderCancellation']): void {
    const order = this.get('orders', orderId);
    this.put('orders', {...order, status: 'cancelled'});
    this.logDeletion(deletion, {
      id: orderId,
      entity: 'order',
      title: formatOrderNumber(order),
      amount: calculateOrderTotals(order).total,
      lines: order.lines,
    });
  }

  private completeSale({
    sale,
    isSavedOrder,
    isInProgress = false,
  }: Schemas['SaleCompletion']): void {
    this.put('sales', sale);
    this.put('receivables', createReceivable(sale));
    this.moveStock(listLineDeltas(sale.lines, -1));
    if (isSavedOrder || isInProgress) {
      const savedOrder = this.find('orders', sale.orderId);
      this.put('orders', {
        id: sale.orderId,
        number: sale.number,
        deviceLetter: sale.deviceLetter,
        name: sale.name,
        note: sale.note,
        lines: sale.lines,
        employeeId: sale.employeeId,
        businessDate: sale.businessDate,
        utcOffsetMinutes: sale.utcOffsetMinutes,
        status: 'paid',
        saleId: sale.id,
        isInProgress: isInProgress || (savedOrder?.isInProgress ?? false),
        createdAt: savedOrder?.createdAt ?? sale.paidAt,
        updatedAt: sale.paidAt,
      });
    }
  }

  private voidSale({saleId: id, cashRefund, deletion}: Schemas['SaleVoid']): void {
    const sale = this.get('sales', id);
    const order = this.find('orders', sale.orderId);
    const receivable = this.find('receivables', id);
    const {reason, ...stamp} = deletion;
    this.put('sales', {...sale, void: deletion});
    this.put('orders', order && {...order, status: 'cancelled'});
    this.put(
      'receivables',
      receivable && {...receivable, status: 'cancelled', closedDate: stamp.businessDate},
    );
    this.put(
      'cashEntries',
      cashRefund > 0 ? {...stamp, id, kind: 'refund', amount: cashRefund} : undefined,
    );
    this.moveStock(listLineDeltas(sale.lines, 1));
    this.logDeletion(deletion, {
      id,
      entity: 'transaction',
      title: formatOrderNumber(sale),
      amount: sale.total,
      lines: sale.lines,
    });
  }

  private logDeletion(deletion: Deletion, log: Omit<DeletionLog, 'deletion'>): void {
    this.put('deletionLogs', {...log, deletion});
  }

  private moveStock(deltas: StockDelta[]): void {
    for (const {stockId: id, deltaThousandths} of deltas) {
      const level = this.find('stockLevels', id)?.quantityThousandths ?? 0;
      this.put('stockLevels', {id, quantityThousandths: level + deltaThousandths});
    }
  }

  private find<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
    return this.entries.get(`${kind}/${id}`)?.record as RecordOf<K> | undefined;
  }

  private get<K extends Kind>(kind: K, id: string): RecordOf<K> {
    const record = this.find(kind, id);
    if (!record) {
      throw new Error(`${kind} has no record with id ${id}`);
    }
    return record;
  }

  private put<K extends Kind>(kind: K, record: RecordOf<K> | undefined): void {
    if (record) {
      const key = `${kind}/${record.id}`;
      this.revision += 1;
      this.entries.delete(key);
      this.entries.set(key, {kind, record, revision: this.revision});
    }
  }
}
