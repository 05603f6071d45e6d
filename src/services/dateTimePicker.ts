import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** Epoch milliseconds shown first. */
  value: number;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: number): void;
  /** Called when a picker that is a system dialog has closed. */
  onClose(): void;
}

/** Visible while mounted: inline on iOS, the date dialog and then the time dialog on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
