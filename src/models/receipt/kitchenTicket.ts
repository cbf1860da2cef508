import {formatOrderNumber} from '../order';
import type {Order, Sale} from '../types';
import {createRow, createStamp, createText, joinSections} from './blocks';
import {formatByline, type ReceiptContext} from './context';
import {buildLineDetails, formatLineLabel} from './lineBlocks';
import type {Receipt} from './types';

/** Returns what to prepare, in large type and without prices. */
export function buildKitchenTicket(order: Order | Sale, context: ReceiptContext): Receipt {
  const {store, translate} = context;
  const heading = translate('order', {number: formatOrderNumber(order)});
  const at = 'paidAt' in order ? order.paidAt : order.createdAt;
  const header = [
    createStamp('neutral', translate('kitchen')),
    createText('heading', heading),
    ...(order.name ? [createText('title', order.name)] : []),
    createText('caption', formatByline({...order, at}, context)),
  ];
  const lines = order.lines.flatMap(line => [
    createRow('strong', formatLineLabel(line, store.locale)),
    ...buildLineDetails(line),
  ]);
  return {
    name: `${translate('kitchen')} ${heading}`,
    blocks: joinSections([header, lines, order.note ? [createRow('strong', order.note)] : []]),
  };
}
