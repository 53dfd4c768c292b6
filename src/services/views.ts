import type { ComponentType } from 'react';
import type { ScannedCode } from './code-reader';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  label: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface CodeCameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  onScan(code: ScannedCode): void;
  onError(error: unknown): void;
}

/** Native views, each wrapped in `lazy()`. */
export interface NativeViews {
  /** Fills its parent. Needs the camera permission. */
  CodeCamera: ComponentType<CodeCameraProps>;
  /** A dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
