import assert from 'node:assert/strict';
import type {Receivable, Sale, StockLevel} from '../../src/models/types';
import type {TestServer} from '../testing/testServer';
import type {SimulatedAccount} from './ledger';

export interface ServerSnapshot {
  sales: Sale[];
  movementSums: Map<string, number>;
  listRecords<Item>(kind: string): Item[];
}

/** Reads the store straight from PostgreSQL, so that a fault in the pull cannot hide one here. */
export async function readServerSnapshot(
  server: TestServer,
  userId: string,
): Promise<ServerSnapshot> {
  const [store] = await server.query<{
    sales: Sale[] | null;
    records: {kind: string; document: unknown}[] | null;
    movement_sums: [string, number][] | null;
  }>(
    `SELECT
       (SELECT json_agg(document) FROM sales WHERE store_id = stores.id) AS sales,
       (SELECT json_agg(records) FROM records WHERE store_id = stores.id) AS records,
       (SELECT json_agg(json_build_array(stock_id, total)) FROM (
          SELECT coalesce(variant_id, product_id) AS stock_id, sum(delta_thousandths) AS total
          FROM stock_movements WHERE store_id = stores.id GROUP BY 1) AS sums) AS movement_sums
     FROM stores WHERE owner_id = $1`,
    [userId],
  );
  return {
    sales: store?.sales ?? [],
    movementSums: new Map(store?.movement_sums),
    listRecords: <Item>(kind: string) =>
      (store?.records ?? []).filter(row => row.kind === kind).map(row => row.document as Item),
  };
}

/** A level of zero and a missing level mean the same. */
export function toNonZeroLevels(levels: Iterable<[string, number]>): Map<string, number> {
  return new Map([...levels].filter(([, quantity]) => quantity !== 0));
}

export function listServerLevels(snapshot: ServerSnapshot): Map<string, number> {
  const levels = snapshot.listRecords<StockLevel>('stock_level');
  return toNonZeroLevels(levels.map(level => [level.id, level.quantityThousandths]));
}

function checkActions({entries, model}: SimulatedAccount): void {
  for (const {name, outcome, createdIds} of entries) {
    const hasArrived = createdIds.some(id => model.rowIds.has(id));
    assert(hasArrived || outcome !== 'confirmed', `a confirmed "${name}" never reached the server`);
    assert(!hasArrived || outcome !== 'refused', `a refused "${name}" reached the server`);
  }
  const ownIds = new Set(entries.flatMap(entry => entry.createdIds));
  model.rowIds.forEach(id => assert(ownIds.has(id), `row ${id} came from another account`));
}

function checkSales({receiptTotals, model}: SimulatedAccount, {sales}: ServerSnapshot): void {
  for (const [saleId, total] of receiptTotals) {
    const storedTotals = sales.filter(sale => sale.id === saleId).map(sale => sale.total);
    assert.deepEqual(storedTotals, [total], `sale ${saleId} is not stored exactly once`);
  }
  assert.deepEqual(
    new Map(sales.map(sale => [sale.id, [sale.total, sale.void !== undefined]])),
    new Map([...model.sales].map(([id, {sale, isVoided}]) => [id, [sale.total, isVoided]])),
  );
}

function checkStock({model}: SimulatedAccount, snapshot: ServerSnapshot): void {
  assert.deepEqual(listServerLevels(snapshot), toNonZeroLevels(snapshot.movementSums));
  assert.deepEqual(listServerLevels(snapshot), toNonZeroLevels(model.stockLevels));
}

function checkDebts({model}: SimulatedAccount, snapshot: ServerSnapshot): void {
  const expected = new Map();
  for (const [saleId, {sale, isVoided, repaidAmount}] of model.sales) {
    const amount = sale.transactions.find(({method}) => method === 'receivable')?.amount;
    if (amount) {
      const status = repaidAmount >= amount ? 'paid' : 'open';
      expected.set(saleId, [amount, repaidAmount, isVoided ? 'cancelled' : status]);
    }
  }
  const actual = snapshot
    .listRecords<Receivable>('receivable')
    .map(({id, amount, paid, status}) => [id, [amount, paid, status]] as const);
  assert.deepEqual(new Map(actual), expected);
}

export function checkServer(account: SimulatedAccount, snapshot: ServerSnapshot): void {
  checkActions(account);
  checkSales(account, snapshot);
  checkStock(account, snapshot);
  checkDebts(account, snapshot);
}
