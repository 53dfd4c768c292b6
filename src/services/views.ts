import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  label: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Native views, each wrapped in `lazy()`. */
export interface NativeViews {
  /** A dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
