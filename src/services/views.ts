import type { ComponentType } from 'react';
import type { ScannedCode } from './code-reader';
import type { LocalFile } from './files';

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

export interface PdfViewerProps {
  file: LocalFile;
  onError(error: unknown): void;
}

export interface WebPageProps {
  url: string;
  onNavigate(url: string): void;
  /** The page asked for a new window. */
  onOpenWindow(url: string): void;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
  onError(): void;
}

/** Native views, each wrapped in `lazy()`. */
export interface NativeViews {
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Fills its parent. Needs the camera permission. */
  CodeCamera: ComponentType<CodeCameraProps>;
  /** A dialog that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent, and follows only HTTPS links. */
  WebPage: ComponentType<WebPageProps>;
}
