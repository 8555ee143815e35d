import type { ComponentType } from 'react';

export interface DateTimePickerViewProps {
  mode: 'date' | 'time';
  /** The initial selection, in the local time zone. */
  value: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  onSelect: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** Shows the platform's picker while mounted. Unmount it in `onSelect` and `onDismiss`. */
  DateTimePickerView: ComponentType<DateTimePickerViewProps>;
}
