import {buildPdfPage} from '../../models/receipt/pdfPage';
import {toPrintableText} from '../../models/receipt/printableText';
import type {Receipt} from '../../models/receipt/types';
import type {Services, SharedFile} from '../../services/types';
import {withTimeout} from './withTimeout';

// The renderer on iOS has no timeout of its own.
const RENDER_TIMEOUT_MS = 30_000;

export async function renderPdfFile(
  receipt: Receipt,
  {pdfRenderer, clock}: Pick<Services, 'pdfRenderer' | 'clock'>,
): Promise<SharedFile> {
  const base64 = await withTimeout(
    pdfRenderer.renderHtml(buildPdfPage(receipt)),
    RENDER_TIMEOUT_MS,
    clock,
  );
  const baseName = toPrintableText(receipt.name).replace(/\W+/g, '-');
  return {fileName: `${baseName}.pdf`, contentType: 'application/pdf', base64};
}
