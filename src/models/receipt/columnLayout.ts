const INDENT = '  ';
const MIN_LABEL_COLUMN_COUNT = 12;

function wrapParagraph(paragraph: string, columnCount: number): string[] {
  const words = paragraph.match(new RegExp(`\\S{1,${columnCount}}`, 'g')) ?? [];
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    const extendedLine = line === '' ? word : `${line} ${word}`;
    if (extendedLine.length <= columnCount) {
      line = extendedLine;
    } else {
      lines.push(line);
      line = word;
    }
  }
  return [...lines, line];
}

/** Wraps at spaces and line feeds, and splits a word that is longer than `columnCount`. */
export function wrapText(text: string, columnCount: number): string[] {
  return text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, columnCount));
}

export function wrapIndentedText(text: string, columnCount: number): string[] {
  return wrapText(text, columnCount - INDENT.length).map(line => INDENT + line);
}

/**
 * Wraps `label` beside `value`, which ends in the last column of the first line. A value that
 * leaves too few columns for the label goes below it.
 */
export function layOutRow(label: string, value: string, columnCount: number): string[] {
  if (value === '') {
    return wrapText(label, columnCount);
  }
  const labelColumnCount = columnCount - value.length - 1;
  if (labelColumnCount < Math.max(1, Math.min(label.length, MIN_LABEL_COLUMN_COUNT))) {
    const valueLines = wrapText(value, columnCount).map(line => line.padStart(columnCount));
    return [...wrapText(label, columnCount), ...valueLines];
  }
  const [firstLine = '', ...otherLines] = wrapText(label, labelColumnCount);
  return [firstLine.padEnd(labelColumnCount + 1) + value, ...otherLines];
}
