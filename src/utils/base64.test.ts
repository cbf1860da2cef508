import {encodeBase64} from './base64';

test.each([0, 1, 12_288, 100_001])('encodes %i bytes as Node does', byteCount => {
  const bytes = Uint8Array.from({length: byteCount}, (_, index) => index * 7);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
