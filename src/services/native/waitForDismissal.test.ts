import {Platform} from 'react-native';

import {waitForDismissal} from './waitForDismissal';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function isResolvedAfter(durationMs: number) {
  const onResolved = jest.fn();
  void waitForDismissal().then(onResolved);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onResolved.mock.calls.length > 0;
}

test('on iOS, it outlasts the half-second dismissal animation', async () => {
  expect(await isResolvedAfter(500)).toBe(false);
});

test('on iOS, it resolves within a second', async () => {
  expect(await isResolvedAfter(1000)).toBe(true);
});

test('on Android, it resolves at once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await isResolvedAfter(0)).toBe(true);
});
