import {assertInRange} from './actionError';
import {MAX_AMOUNT, MAX_LINES_PER_ORDER} from './limits';
import {canMergeLines, withQuantity} from './line';
import {calculateOrderTotals} from './order';
import type {Discount, Line, Order} from './types';

export interface Cart {
  /** Created with the cart, so that confirming twice stores one sale. */
  saleId?: string;
  /** The open order that the cart edits, as it was when it was opened. */
  savedOrder?: Order;
  lines: Line[];
  name?: string;
  note?: string;
  discount?: Discount;
  /** Set when another phone closed `savedOrder`, until the cashier has been told. */
  closedElsewhere?: Pick<Order, 'number' | 'deviceLetter' | 'status'>;
}

export const EMPTY_CART: Cart = {lines: []};

/** An open order stays in the cart after its last line is removed. */
export function isCartInUse(cart: Cart): boolean {
  return cart.lines.length > 0 || cart.savedOrder !== undefined;
}

function findSavedLine(cart: Cart, lineId: string): Line | undefined {
  return cart.savedOrder?.lines.find(line => line.id === lineId);
}

function replaceLine(cart: Cart, newLine: Line): Cart {
  return {...cart, lines: cart.lines.map(line => (line.id === newLine.id ? newLine : line))};
}

/** A new order's name, note and discount go with its last line, and never reach the next customer. */
export function removeLine(cart: Cart, lineId: string): Cart {
  const newCart = {...cart, lines: cart.lines.filter(line => line.id !== lineId)};
  return isCartInUse(newCart) ? newCart : EMPTY_CART;
}

/** Merges into an identical line, but never into a saved one, which another phone may also edit. */
export function addLine(cart: Cart, newLine: Line): Cart {
  const identicalLine = cart.lines.find(
    line => canMergeLines(line, newLine) && !findSavedLine(cart, line.id),
  );
  if (identicalLine) {
    const quantity = identicalLine.quantityThousandths + newLine.quantityThousandths;
    return replaceLine(cart, withQuantity(identicalLine, quantity));
  }
  return {...cart, lines: [...cart.lines, newLine]};
}

/** What exceeds a saved line's quantity becomes a new line, so two phones' additions both survive. */
export function setLineQuantity(
  cart: Cart,
  line: Line,
  quantityThousandths: number,
  newLineId: string,
): Cart {
  const savedQuantity = findSavedLine(cart, line.id)?.quantityThousandths ?? Infinity;
  if (quantityThousandths <= savedQuantity) {
    return replaceLine(cart, withQuantity(line, quantityThousandths));
  }
  const addedLine = withQuantity({...line, id: newLineId}, quantityThousandths - savedQuantity);
  return addLine(replaceLine(cart, withQuantity(line, savedQuantity)), addedLine);
}

export function assertCartLimits(cart: Cart): void {
  assertInRange('lineLimit', cart.lines.length, 0, MAX_LINES_PER_ORDER);
  assertInRange('orderTooLarge', calculateOrderTotals(cart).subtotal, 0, MAX_AMOUNT);
}

export function listAddedLines(cart: Cart): Line[] {
  return cart.lines.filter(line => !findSavedLine(cart, line.id));
}

/** Returns the lines that are new or differ from the saved order. */
export function listChangedLines(cart: Cart): Line[] {
  return cart.lines.filter(line => {
    const savedLine = findSavedLine(cart, line.id);
    return (
      savedLine?.quantityThousandths !== line.quantityThousandths || savedLine.note !== line.note
    );
  });
}

export function listRemovedLineIds(cart: Cart): string[] {
  const lineIds = new Set(cart.lines.map(line => line.id));
  return cart.savedOrder?.lines.map(line => line.id).filter(id => !lineIds.has(id)) ?? [];
}

function isEdited(cart: Cart, field: 'name' | 'note' | 'discount'): boolean {
  if (field === 'discount') {
    const savedDiscount = cart.savedOrder?.discount;
    return (
      cart.discount?.kind !== savedDiscount?.kind || cart.discount?.value !== savedDiscount?.value
    );
  }
  return cart[field] !== cart.savedOrder?.[field];
}

/** Returns true when replacing the cart would lose something that the cashier entered. */
export function hasUnsavedChanges(cart: Cart): boolean {
  if (!cart.savedOrder) {
    return cart.lines.length > 0;
  }
  return (
    listChangedLines(cart).length + listRemovedLineIds(cart).length > 0 ||
    isEdited(cart, 'name') ||
    isEdited(cart, 'note') ||
    isEdited(cart, 'discount')
  );
}

/** Applies the cashier's unsaved edits to `order`, a newer version of the order that the cart edits. */
export function rebaseCart(cart: Cart, order: Order): Cart {
  const removedLineIds = new Set(listRemovedLineIds(cart));
  const changedLinesById = new Map(listChangedLines(cart).map(line => [line.id, line]));
  const keptLines = order.lines
    .filter(line => !removedLineIds.has(line.id))
    .map(line => changedLinesById.get(line.id) ?? line);
  const addedLines = listAddedLines(cart).filter(
    line => !order.lines.some(({id}) => id === line.id),
  );
  return {
    ...cart,
    savedOrder: order,
    lines: [...keptLines, ...addedLines],
    name: isEdited(cart, 'name') ? cart.name : order.name,
    note: isEdited(cart, 'note') ? cart.note : order.note,
    discount: isEdited(cart, 'discount') ? cart.discount : order.discount,
  };
}

/** Returns what is left to charge after another phone paid or cancelled the cart's order. */
export function detachClosedOrder(cart: Cart, {number, deviceLetter, status}: Order): Cart {
  const lines = listAddedLines(cart);
  return {
    saleId: cart.saleId,
    lines,
    name: lines.length > 0 ? cart.name : undefined,
    closedElsewhere: {number, deviceLetter, status},
  };
}
