import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();

const createPicker = (value = 1000) => (
  <NativeDateTimePicker
    value={value}
    locale="de"
    colorScheme="dark"
    onChange={(selectedValue) => onChange(selectedValue)}
    onClose={onClose}
  />
);
const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(createPicker());
});

if (Platform.OS === 'ios') {
  it('reports the value of the inline picker', () => {
    fireEvent(screen.UNSAFE_getByType(InlinePicker), 'valueChange', {}, new Date(2000));
    expect(onChange).toHaveBeenCalledWith(2000);
  });
} else {
  it('asks for the date and then for the time on that date', () => {
    expect(getDialog()).toMatchObject({ mode: 'date', value: new Date(1000) });
    getDialog().onValueChange({}, new Date(2000));
    expect(getDialog()).toMatchObject({ mode: 'time', value: new Date(2000) });
    getDialog().onValueChange({}, new Date(3000));
    expect(onChange.mock.calls).toEqual([[3000]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps the value when the time dialog is dismissed', () => {
    getDialog().onValueChange({}, new Date(2000));
    getDialog().onDismiss();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a render', () => {
    screen.rerender(createPicker(5000));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the open dialog on unmount', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('date');
  });
}
