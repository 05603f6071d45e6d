import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

function IosPicker({ value, locale, colorScheme, onChange }: DateTimePickerProps): ReactElement {
  return (
    <InlinePicker
      mode="datetime"
      display="inline"
      value={new Date(value)}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

/** Uses the imperative API, because the library's component reopens its dialog on every render. */
function AndroidPicker({ value, onChange, onClose }: DateTimePickerProps): null {
  const getInitialDate = useEffectEvent(() => new Date(value));
  const closePicker = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate) onChange(selectedDate.getTime());
    onClose();
  });

  useEffect(() => {
    let openMode: 'date' | 'time' = 'date';
    function openDialog(mode: typeof openMode, date: Date, onSelect: (date: Date) => void): void {
      openMode = mode;
      DateTimePickerAndroid.open({
        mode,
        value: date,
        onValueChange: (_event, selectedDate) => onSelect(selectedDate),
        onDismiss: () => closePicker(),
        onError: () => closePicker(),
      });
    }

    openDialog('date', getInitialDate(), (date) =>
      openDialog('time', date, (dateTime) => closePicker(dateTime)),
    );
    return () => void DateTimePickerAndroid.dismiss(openMode);
  }, []);

  return null;
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;
