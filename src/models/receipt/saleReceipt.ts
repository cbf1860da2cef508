import {formatAmount, formatMoney} from '../money';
import {formatOrderNumber} from '../order';
import {isMeasured} from '../quantity';
import type {Line, Sale, Store, Transaction} from '../types';
import {createRow, createStamp, createText, joinSections} from './blocks';
import {formatByline, type ReceiptContext} from './context';
import {buildLineDetails, formatLineLabel} from './lineBlocks';
import type {Receipt, ReceiptBlock} from './types';

function buildLine(line: Line, store: Store): ReceiptBlock[] {
  const unitPrice = `@ ${formatAmount(line.unitPrice, store)}/${line.unitLabel}`;
  return [
    createRow('body', formatLineLabel(line, store.locale), formatAmount(line.lineTotal, store)),
    ...(isMeasured(line.unitLabel) ? [createRow('detail', unitPrice)] : []),
    ...buildLineDetails(line),
  ];
}

function buildTotals(sale: Sale, {store, translate}: ReceiptContext): ReceiptBlock[] {
  const blocks = [createRow('body', translate('subtotal'), formatAmount(sale.subtotal, store))];
  if (sale.total < sale.subtotal) {
    const discount = formatAmount(sale.total - sale.subtotal, store);
    blocks.push(createRow('body', translate('discount'), discount));
  }
  return [...blocks, createRow('strong', translate('total'), formatMoney(sale.total, store))];
}

function buildPayment(transaction: Transaction, context: ReceiptContext): ReceiptBlock[] {
  const {store, translate, formatDate} = context;
  const {method, amount, cashReceived = amount, customerName, dueDate} = transaction;
  const blocks = [createRow('body', translate(method), formatAmount(cashReceived, store))];
  if (method === 'cash') {
    blocks.push(createRow('body', translate('change'), formatAmount(cashReceived - amount, store)));
  }
  if (customerName) {
    blocks.push(createRow('detail', translate('owedBy', {name: customerName})));
  }
  if (dueDate) {
    blocks.push(createRow('detail', translate('dueOn', {date: formatDate(dueDate)})));
  }
  return blocks;
}

/** Returns the customer's receipt. A voided sale and a copy are marked below the order number. */
export function buildSaleReceipt(
  sale: Sale,
  context: ReceiptContext,
  {isCopy = false}: {isCopy?: boolean} = {},
): Receipt {
  const {store, translate} = context;
  const name = translate('order', {number: formatOrderNumber(sale)});
  const header = [
    createText('title', store.name),
    createText('caption', formatByline({...sale, at: sale.paidAt}, context)),
    createText('heading', name),
    ...(sale.name ? [createText('caption', sale.name)] : []),
    ...(sale.void ? [createStamp('danger', translate('voided'))] : []),
    ...(isCopy ? [createStamp('neutral', translate('copy'))] : []),
  ];
  const payments = sale.transactions.flatMap(transaction => buildPayment(transaction, context));
  const footer = store.receiptFooter.trim();
  return {
    name,
    blocks: joinSections([
      header,
      sale.lines.flatMap(line => buildLine(line, store)),
      sale.note ? [createRow('body', sale.note)] : [],
      [...buildTotals(sale, context), ...payments],
      footer ? [createText('caption', footer)] : [],
    ]),
  };
}
