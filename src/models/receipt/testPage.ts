import {createRow, createText, joinSections} from './blocks';
import type {ReceiptContext} from './context';
import type {PaperWidthMm, Receipt} from './types';

/** Returns a page whose dividers wrap or fall short when `paperWidthMm` is not the printer's. */
export function buildTestPage(
  paperWidthMm: PaperWidthMm,
  {store, translate}: ReceiptContext,
): Receipt {
  const name = translate('testPage');
  return {
    name,
    blocks: joinSections([
      [createText('title', store.name), createText('heading', name)],
      [createRow('strong', translate('testWidth'), `${paperWidthMm} mm`)],
      [createText('caption', translate('testAdvice'))],
    ]),
  };
}
