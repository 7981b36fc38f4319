import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { pressControl } from '../../test/press';
import { renderApp } from '../../test/renderApp';

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

async function showToastAboveKeyboard(keyboardHeight) {
  await renderApp();
  emitKeyboardEvent('keyboardDidShow', keyboardHeight);
  act(() => Toast.show({ props: { message: 'Saved' } }));
  return screen.UNSAFE_getByProps({ role: 'alert' });
}

afterEach(() => emitKeyboardEvent('keyboardDidHide', 0));

test('a toast appears above the keyboard', async () => {
  const toast = await showToastAboveKeyboard(300);

  expect(toast.props.style).toContainEqual(
    expect.objectContaining({ marginBottom: 300 }),
  );
});

test('a toast moves down when the keyboard closes', async () => {
  const toast = await showToastAboveKeyboard(300);

  emitKeyboardEvent('keyboardDidHide', 0);

  expect(toast.props.style).toContainEqual(
    expect.objectContaining({ marginBottom: 0 }),
  );
});

test('opening a menu dismisses the keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl(/Today/);

  expect(dismissKeyboard).toHaveBeenCalled();
});
