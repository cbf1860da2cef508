// Android renders the PDF with Chromium too, so this checks the estimate of the page's height.
import {expect, test} from '@playwright/test';

import {
  createSampleLine,
  createSampleSale,
  FULL_SAMPLE_SALE,
  SAMPLE_RECEIPT_CONTEXT,
} from '../dev/printer/sampleSale';
import {buildPdfPage} from '../src/models/receipt/pdfPage';
import {buildSaleReceipt} from '../src/models/receipt/saleReceipt';

const POINTS_PER_INCH = 72;

const createLongSale = (name: string, unitPrice: number) =>
  createSampleSale(Array.from({length: 200}, () => createSampleLine(name, unitPrice)));

const SALES = {
  'every part': FULL_SAMPLE_SALE,
  '200 short lines': createLongSale('Es Teh', 5000),
  '200 long names in capitals': createLongSale(
    'NASI GORENG KAMBING SPESIAL '.repeat(3),
    900_000_000,
  ),
};

for (const [name, sale] of Object.entries(SALES)) {
  test(`a receipt with ${name} fits one PDF page`, async ({page}, testInfo) => {
    const {html, widthPoints, heightPoints} = buildPdfPage(
      buildSaleReceipt(sale, SAMPLE_RECEIPT_CONTEXT),
    );
    await page.setContent(html);

    const pdf = await page.pdf({
      path: testInfo.outputPath('receipt.pdf'),
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
    });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
