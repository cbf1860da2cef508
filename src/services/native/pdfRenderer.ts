import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import type {PdfRenderer} from '../types';

/** The library renders one page at a time: a second call meanwhile fails, or loses the first. */
export const pdfRenderer: PdfRenderer = {
  async renderHtml({html, widthPoints, heightPoints}) {
    const {filePath} = await generatePDF({
      html,
      width: widthPoints,
      height: heightPoints,
      // Only iOS reads these two. Its defaults are 10 points and beige.
      padding: 0,
      bgColor: '#FFFFFF',
    });
    try {
      return await readFile(filePath, 'base64');
    } finally {
      await unlink(filePath);
    }
  },
};
