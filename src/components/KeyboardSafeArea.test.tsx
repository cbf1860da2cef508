import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {KeyboardSafeArea} from './KeyboardSafeArea';

function showKeyboard(screenY: number) {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY}}));
}

function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

function renderArea(height: number) {
  render(<KeyboardSafeArea />);
  const area = screen.getByTestId('keyboard-safe-area');
  fireEvent(area, 'layout', {nativeEvent: {layout: {height}}});
  return area;
}

afterEach(hideKeyboard);

test('pads by the height that the keyboard covers', () => {
  const area = renderArea(800);

  showKeyboard(500);

  expect(area).toHaveStyle({paddingBottom: 300});
});

test('pads for a keyboard that was open before it mounted', () => {
  showKeyboard(500);

  expect(renderArea(800)).toHaveStyle({paddingBottom: 300});
});

test('removes the padding when the keyboard closes', () => {
  const area = renderArea(800);
  showKeyboard(500);

  hideKeyboard();

  expect(area).toHaveStyle({paddingBottom: 0});
});
