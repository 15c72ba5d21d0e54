import type { ComponentType } from 'react';
import type { EpochMs } from '../../domain/dates';
import type { Language } from '../../domain/language';

/** The picker displays Japan time, whatever the phone's zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: EpochMs;
  minimum?: EpochMs;
  maximum?: EpochMs;
  language: Language;
  colorScheme: 'dark' | 'light';
  accessibilityLabel: string;
  /** An inline picker calls it on every change; a dialog calls it once, on confirmation. */
  onChange: (value: EpochMs) => void;
  /** Called when a dialog closes without a value. */
  onDismiss: () => void;
}

export interface WebPageViewProps {
  url: string;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  onLoad: () => void;
  /** Called for network and HTTP errors, possibly after `onLoad`. */
  onError: () => void;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
  onPermissionDenied: () => void;
}

export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** An `inline` picker needs a container. A `dialog` picker opens itself when it mounts. */
  dateTimePickerPresentation: 'inline' | 'dialog';
  WebPageView: ComponentType<WebPageViewProps>;
  /** Requests the camera permission when it mounts, and fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}
