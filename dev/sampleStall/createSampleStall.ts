import {accountReceived} from '../../src/features/session/sessionSlice';
import type {AppThunk} from '../../src/features/types';
import {getRecordId} from '../../src/models/action';
import {THOUSANDTHS_PER_UNIT} from '../../src/models/quantity';
import type {Account, Action, Schemas, StockMovement} from '../../src/models/types';
import {systemRandom} from '../../src/services/systemRandom';
import {sumBy} from '../../src/utils/collections';
import {createSampleCatalog, type SampleCatalog} from './catalog';
import {createSampleStaff} from './staff';
import {createSampleTrading} from './trading';

const AGE_MS = 31 * 86_400_000;
const MAX_PUSH_ROW_COUNT = 500;

/** Each product opens with the stock that leaves the menu's figure after `trading`. */
function listProductSaves(catalog: SampleCatalog, trading: Action[], employeeId: string): Action[] {
  const voidedIds = new Set(trading.map(action => action.voidSale?.saleId));
  const soldLines = trading.flatMap(({completeSale}) =>
    completeSale && !voidedIds.has(completeSale.sale.id) ? completeSale.sale.lines : [],
  );

  return catalog.items.map(({dish, product}) => {
    const soldThousandths = sumBy(soldLines, line =>
      line.productId === product.id ? line.quantityThousandths : 0,
    );
    const movement: StockMovement = {
      id: systemRandom.createUuid(),
      productId: product.id,
      deltaThousandths: (dish.stock ?? 0) * THOUSANDTHS_PER_UNIT + soldThousandths,
      reason: 'restock',
      employeeId,
      at: product.updatedAt,
    };
    return {saveProduct: {product, movements: product.tracksStock ? [movement] : []}};
  });
}

/** Creates the sample stall on the server, for an account without a store, and then pulls it. */
export function createSampleStall(): AppThunk {
  return async (dispatch, getState, {http, commit, syncNow, services: {clock}}) => {
    const openedAt = new Date(clock.getTimeMs() - AGE_MS).toISOString();
    const {setup, employees} = createSampleStaff(openedAt);
    const catalog = createSampleCatalog(openedAt);
    const trading = createSampleTrading(
      catalog,
      [setup.owner.id, ...employees.map(({id}) => id)],
      clock,
    );
    const actions: Action[] = [
      ...employees.map(saveEmployee => ({saveEmployee})),
      ...catalog.categories.map(saveCategory => ({saveCategory})),
      ...catalog.modifierGroups.map(saveModifierGroup => ({saveModifierGroup})),
      ...listProductSaves(catalog, trading, setup.owner.id),
      ...trading,
    ];

    const {data: account} = await http.post<Account>('/store', setup);
    while (actions.length > 0) {
      const rows = actions
        .splice(0, MAX_PUSH_ROW_COUNT)
        .map(action => ({id: systemRandom.createUuid(), recordId: getRecordId(action), action}));
      const {data} = await http.post<Schemas['PushResponse']>('/sync/push', {
        syncEpoch: getState().pull.syncEpoch,
        rows,
      });
      const rejection = data.results.find(result => result.status === 'rejected');
      if (rejection) {
        throw new Error(`a sample row was rejected with ${rejection.code}: ${rejection.message}`);
      }
    }
    await commit(() => dispatch(accountReceived(account)));
    await syncNow();
  };
}
