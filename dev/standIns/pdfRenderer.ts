import type {PdfRenderer} from '../../src/services/types';

function listTextLines(html: string): string[] {
  return html
    .replace(/<(style|title)[\s\S]*?<\/\1>/g, '')
    .split(/<\/(?:div|p|tr|h\d)>|<br\s*\/?>/)
    .map(fragment =>
      fragment
        .replace(/<[^>]+>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(line => line !== '');
}

function createPdf(lines: string[], widthPoints: number, heightPoints: number): string {
  const textOperators = lines.map(
    line => `(${line.replace(/[^ -~]/g, '?').replace(/[\\()]/g, '\\$&')}) '`,
  );
  const content = `BT /F1 7 Tf 10 TL 8 ${heightPoints - 8} Td\n${textOperators.join('\n')}\nET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${widthPoints} ${heightPoints}] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return body + crossReferences + trailer;
}

/** Records each page's HTML, and returns a valid PDF of its text without the layout. */
export function createTextPdfRenderer(): PdfRenderer & {renderedHtml: string[]} {
  const renderedHtml: string[] = [];
  return {
    renderedHtml,
    async renderHtml({html, widthPoints, heightPoints}) {
      renderedHtml.push(html);
      return btoa(createPdf(listTextLines(html), widthPoints, heightPoints));
    },
  };
}
