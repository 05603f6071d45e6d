import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { renderApp } from '../../../../dev/testing/renderApp';
import { goBack, tap, typeInto } from '../../../../dev/testing/userActions';

test('a sheet closes the keyboard of the form under it', async () => {
  await renderApp();
  await tap('Add spool');
  await typeInto('Price', '20');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await goBack();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a toast clears an open keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  const showToast = jest.spyOn(Toast, 'show');
  const app = await renderApp();
  await app.setAirplaneMode(true);
  await tap('Add spool');
  expect(showToast).toHaveBeenLastCalledWith(expect.objectContaining({ bottomOffset: 312 }));
});
