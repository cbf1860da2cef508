import {createStandInPrinter, NARROW_PRINTER} from './createStandInPrinter';
import {interpretEscPos} from './interpretEscPos';

const toBytes = text => [...Buffer.from(text, 'latin1')];

test.each([
  ['an unknown command', '\x1b@\x1bp\x00', 'Unknown printer command ESC p'],
  ['an unknown parameter', '\x1b@\x1ba\x07', 'Unknown printer command ESC a 7'],
  ['a control byte', '\x1b@Tea\x07', 'Unknown printer command 0x7'],
  ['a byte outside ASCII', '\x1b@Caf\xe9', 'Unknown printer command 0xe9'],
  ['a line wider than the paper', `\x1b@${'x'.repeat(33)}\n`, 'wider than 32 columns'],
  ['text before initialization', 'Tea\n', 'before ESC @'],
])('fails on %s', (_name, text, expectedMessage) => {
  expect(() => interpretEscPos(toBytes(text), 32)).toThrow(expectedMessage);
});

test('rejects a write that overflows the buffer', async () => {
  const printer = createStandInPrinter({getTimeMs: () => 0});
  const bytes = Uint8Array.from(toBytes(`\x1b@${'Tea\n'.repeat(50)}`));
  await printer.connect(NARROW_PRINTER.address);
  await printer.write(NARROW_PRINTER.address, bytes);

  await expect(printer.write(NARROW_PRINTER.address, bytes)).rejects.toThrow('overflowed');
});
