import {act, renderHook} from '@testing-library/react-native';

import {useKeypadEntry} from './useKeypadEntry';

function enterKeys(keys: string[], options = {}) {
  const {result} = renderHook(() =>
    useKeypadEntry({digitCount: 0, locale: 'id-ID', maxValue: 9_999_000, ...options}),
  );
  keys.forEach(key =>
    act(() =>
      key === 'backspace'
        ? result.current.keypadProps.onBackspace()
        : result.current.keypadProps.onKey(key),
    ),
  );
  return result.current.value;
}

test('appends the 000 key', () => {
  expect(enterKeys(['5', '0', '000'])).toBe(50_000);
});

test('keeps a prefilled amount with decimals', () => {
  expect(enterKeys([], {digitCount: 2, locale: 'de-DE', initialValue: 1240})).toBe(1240);
});

test('replaces a prefilled amount with the first key', () => {
  expect(enterKeys(['2'], {initialValue: 12_000})).toBe(2);
});

test('reads a fraction that starts with the separator', () => {
  expect(enterKeys([',', '7', '5'], {digitCount: 3})).toBe(750);
});

test('ignores a second separator', () => {
  expect(enterKeys(['1', ',', '2', ',', '5'], {digitCount: 3})).toBe(1250);
});

test('ignores a decimal past digitCount', () => {
  expect(enterKeys(['1', ',', '2', '5', '9'], {digitCount: 2})).toBe(125);
});

test('ignores a key that would exceed maxValue', () => {
  expect(enterKeys(['1', '0', '000', '000'])).toBe(10_000);
});

test('returns to 0 when every digit is deleted', () => {
  expect(enterKeys(['7', 'backspace', 'backspace'])).toBe(0);
});
