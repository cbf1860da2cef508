import {selectCart, selectCartTotals} from '../../src/features/cart/selectors';
import {addProductToCart} from '../../src/features/cart/thunks';
import {saveProducts} from '../../src/features/catalog/productThunks';
import {completeSale} from '../../src/features/sales/completeSale';
import {selectOwner, selectPositions} from '../../src/features/staff/selectors';
import {saveEmployee, switchEmployee} from '../../src/features/staff/thunks';
import type {AppThunk} from '../../src/features/types';
import {createProductDraft, type ProductDraft} from '../../src/models/product';
import {THOUSANDTHS_PER_UNIT} from '../../src/models/quantity';
import type {Sale, Transaction} from '../../src/models/types';

export const TEST_OWNER_PIN = '1111';
export const TEST_EMPLOYEE_PIN = '2222';

type ProductFields = Partial<ProductDraft> & {stock?: number};

/** Saves a product, with `stock` whole units if given, and returns its id. */
export function addProduct({stock, ...fields}: ProductFields = {}): AppThunk<string> {
  return async (dispatch, _, {services}) => {
    const product = createProductDraft({
      id: services.random.createUuid(),
      name: 'Iced Tea',
      price: 5000,
      tracksStock: stock !== undefined,
      ...fields,
    });
    const stockCounts = stock === undefined ? {} : {[product.id]: stock * THOUSANDTHS_PER_UNIT};
    await dispatch(saveProducts([{product, stockCounts}]));
    return product.id;
  };
}

/** Pays the whole cart with one transaction, in exact cash by default. */
export function payCart(transaction: Partial<Transaction> = {}): AppThunk<Sale> {
  return (dispatch, getState) => {
    const {saleId = ''} = selectCart(getState());
    const amount = selectCartTotals(getState()).total;
    return dispatch(
      completeSale({saleId, transactions: [{method: 'cash', amount, ...transaction}]}),
    );
  };
}

export function sellProduct(
  productId: string,
  quantity = 1,
  transaction: Partial<Transaction> = {},
): AppThunk<Sale> {
  return async dispatch => {
    const quantityThousandths = quantity * THOUSANDTHS_PER_UNIT;
    await dispatch(addProductToCart(productId, {quantityThousandths}));
    return dispatch(payCart(transaction));
  };
}

/** Gives the owner a PIN, adds an employee in the named position, and returns their id. */
export function addEmployee(name: string, positionName: string): AppThunk<string> {
  return async (dispatch, getState, {services}) => {
    const owner = selectOwner(getState());
    if (owner && !owner.pinHash) {
      await dispatch(saveEmployee({...owner, pin: TEST_OWNER_PIN}));
    }
    const id = services.random.createUuid();
    const position = selectPositions(getState()).find(other => other.name === positionName);
    await dispatch(
      saveEmployee({id, name, positionId: position?.id, isActive: true, pin: TEST_EMPLOYEE_PIN}),
    );
    return id;
  };
}

/** Adds an employee in the named position, and makes them the acting employee. */
export function actAs(positionName: string): AppThunk {
  return async dispatch => {
    const employeeId = await dispatch(addEmployee('Dedi', positionName));
    await dispatch(switchEmployee(employeeId, TEST_EMPLOYEE_PIN));
  };
}
