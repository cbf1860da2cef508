import {ActionError, assertInRange} from '../../models/actionError';
import {
  addLine,
  assertCartLimits,
  EMPTY_CART,
  hasUnsavedChanges,
  removeLine,
  setLineQuantity,
  type Cart,
} from '../../models/cart';
import {MAX_AMOUNT} from '../../models/limits';
import {createCustomLine, createProductLine, type LineOptions} from '../../models/line';
import {BASIS_POINTS_PER_WHOLE} from '../../models/money';
import {toOptionalName, toOptionalNote} from '../../models/text';
import type {Discount, Line} from '../../models/types';
import {createUserAction, requireRecord, type UserActionContext} from '../records/userAction';
import type {AppThunk} from '../types';
import {cartReplaced} from './cartSlice';
import {selectCart} from './selectors';

/** Cart edits are commits too, so a tap during a checkout lands in the next cart. */
function editCart(edit: (cart: Cart, context: UserActionContext) => Cart): AppThunk {
  return createUserAction('canSell', context => {
    const previousCart = selectCart(context.state);
    const cart = edit(previousCart, context);
    // Another phone's additions can put an order past a limit, and removing lines is the remedy.
    if (cart.lines.length >= previousCart.lines.length) {
      assertCartLimits(cart);
    }
    context.dispatch(cartReplaced({...cart, saleId: cart.saleId ?? context.createId()}));
  });
}

function editLine(
  lineId: string,
  edit: (cart: Cart, line: Line, newLineId: string) => Cart,
): AppThunk {
  return editCart((cart, {createId}) => {
    const line = cart.lines.find(({id}) => id === lineId);
    return line ? edit(cart, line, createId()) : cart;
  });
}

export function addProductToCart(productId: string, options: LineOptions = {}): AppThunk {
  return editCart((cart, {state, createId}) => {
    const product = requireRecord(state.products.byId, productId);
    if (product.isSoldOut) {
      throw new ActionError('soldOut', `product ${productId} is sold out`);
    }
    return addLine(cart, createProductLine(createId(), product, options));
  });
}

export function addCustomAmountToCart(name: string, amount: number): AppThunk {
  return editCart((cart, {createId}) => addLine(cart, createCustomLine(createId(), name, amount)));
}

export function updateCartLine(
  lineId: string,
  {quantityThousandths, note}: Pick<Line, 'quantityThousandths' | 'note'>,
): AppThunk {
  return editLine(lineId, (cart, line, newLineId) =>
    setLineQuantity(cart, {...line, note: toOptionalNote(note)}, quantityThousandths, newLineId),
  );
}

/** Adds `deltaThousandths` to the line's quantity, and removes the line when none is left. */
export function stepCartLineQuantity(lineId: string, deltaThousandths: number): AppThunk {
  return editLine(lineId, (cart, line, newLineId) => {
    const quantity = line.quantityThousandths + deltaThousandths;
    return quantity > 0
      ? setLineQuantity(cart, line, quantity, newLineId)
      : removeLine(cart, lineId);
  });
}

export function removeCartLine(lineId: string): AppThunk {
  return editCart(cart => removeLine(cart, lineId));
}

export function setCartName(name: string): AppThunk {
  return editCart(cart => ({...cart, name: toOptionalName(name)}));
}

export function setCartNote(note: string): AppThunk {
  return editCart(cart => ({...cart, note: toOptionalNote(note)}));
}

export function setCartDiscount(discount: Discount | undefined): AppThunk {
  return editCart(cart => {
    const maximum = discount?.kind === 'percent' ? BASIS_POINTS_PER_WHOLE : MAX_AMOUNT;
    assertInRange('invalidAmount', discount?.value ?? 0, 0, maximum);
    return {...cart, discount: discount?.value ? discount : undefined};
  });
}

export function dismissCartNotice(): AppThunk {
  return editCart(cart => ({...cart, closedElsewhere: undefined}));
}

/** Empties the cart. An open order that it was editing stays as it was saved. */
export function clearCart(): AppThunk {
  return editCart(() => EMPTY_CART);
}

/** Empties a cart that holds an unedited open order, so that the next tap starts a new order. */
export function releaseUneditedOrder(): AppThunk {
  return editCart(cart => (cart.savedOrder && !hasUnsavedChanges(cart) ? EMPTY_CART : cart));
}
