import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';

import {renderComponent} from '../../dev/testing/renderComponent';
import {Sheet, TextField} from '.';

afterEach(() => {
  jest.restoreAllMocks();
});

function renderNestedSheets(onInnerClose = jest.fn()) {
  return renderComponent(
    <Sheet isOpen title="Cart" onClose={jest.fn()}>
      <Sheet isOpen title="Clear the cart?" onClose={onInnerClose} />
    </Sheet>,
  );
}

test('on iOS, a nested sheet presents no second modal', async () => {
  await renderNestedSheets();

  expect(screen.getByText('Clear the cart?')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('on Android, the back button closes a nested sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onInnerClose = jest.fn();
  await renderNestedSheets(onInnerClose);

  fireEvent(screen.UNSAFE_getAllByType(Modal)[1], 'requestClose');

  expect(onInnerClose).toHaveBeenCalledTimes(1);
});

test.each([
  {distance: 100, expectedCloseCount: 1},
  {distance: 10, expectedCloseCount: 0},
])(
  'a $distance-point swipe down the header closes the sheet $expectedCloseCount times',
  async ({distance, expectedCloseCount}) => {
    const onClose = jest.fn();
    await renderComponent(<Sheet isOpen title="Cart" onClose={onClose} />);
    const header = screen.getByTestId('sheet-header');

    fireEvent(header, 'responderGrant', {nativeEvent: {pageY: 400}});
    fireEvent(header, 'responderRelease', {nativeEvent: {pageY: 400 + distance}});

    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  },
);

test('a sheet closes the keyboard of the screen behind it', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderComponent(<Sheet isOpen title="Cart" onClose={jest.fn()} />);

  expect(dismiss).toHaveBeenCalled();
});

test('on Android, a field in a sheet takes focus after the sheet has opened', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const inputRef = createRef();
  await renderComponent(
    <Sheet isOpen title="Note" onClose={jest.fn()}>
      <TextField ref={inputRef} autoFocus label="Order note" />
    </Sheet>,
  );
  const focus = jest.spyOn(inputRef.current, 'focus');

  expect(screen.getByLabelText('Order note')).toHaveProp('autoFocus', false);
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});
