import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { InputFrame } from '../../src/components/forms/InputFrame';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const COMPLETE_INPUT = /^\d{4}-\d\d-\d\d \d\d:\d\d$/;

/** Takes local time as text, such as `2026-11-03 14:30`. */
export function FakeDateTimePicker({ value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <InputFrame
      label="Date and time"
      defaultValue={format(value, 'yyyy-MM-dd HH:mm')}
      onChangeText={(text) => {
        const timestamp = Date.parse(text.replace(' ', 'T'));
        if (COMPLETE_INPUT.test(text) && !Number.isNaN(timestamp)) onChange(timestamp);
      }}
    />
  );
}
