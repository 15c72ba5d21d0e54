import { Platform } from 'react-native';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import type { NativeViews } from './NativeViews';
import { QrScanner } from './QrScanner';
import { WebPageView } from './WebPageView';

export function createNativeViews(): NativeViews {
  const isIos = Platform.OS === 'ios';
  return {
    DateTimePicker: isIos ? InlineDateTimePicker : DialogDateTimePicker,
    dateTimePickerPresentation: isIos ? 'inline' : 'dialog',
    WebPageView,
    QrScanner,
  };
}
