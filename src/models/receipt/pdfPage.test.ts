import {createRow, createStamp, createText} from './blocks';
import {buildPdfPage} from './pdfPage';

const MARKUP = '<img src=x onerror="alert(1)">';

const getHeightPoints = blocks => buildPdfPage({name: 'Order 1', blocks}).heightPoints;

test('escapes the text of every kind of block', () => {
  const blocks = [
    createText('title', MARKUP),
    createStamp('danger', MARKUP),
    createRow('body', MARKUP, MARKUP),
  ];

  const {html} = buildPdfPage({name: MARKUP, blocks});

  expect(html.split('&#60;img src=x onerror=&#34;alert(1)&#34;&#62;')).toHaveLength(6);
  expect(html).not.toContain('<img');
});

test('keeps characters that the printer lacks', () => {
  const {html} = buildPdfPage({name: 'Order 1', blocks: [createRow('body', 'Café 炒饭', '€5')]});

  expect(html).toContain('Café 炒饭');
});

test('lengthens the page for a name that wraps', () => {
  const shortHeightPoints = getHeightPoints([createRow('body', 'Tea', '5.000')]);

  const longHeightPoints = getHeightPoints([createRow('body', 'Tea '.repeat(20), '5.000')]);

  expect(longHeightPoints).toBeGreaterThan(shortHeightPoints);
});
