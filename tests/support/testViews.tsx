import { Platform, View } from 'react-native';
import type { NativeViews } from '../../src/platform/views/NativeViews';

/** Host views that keep their props, so `fireEvent(view, 'scan', text)` calls `onScan`. */
export const testViews: NativeViews = {
  DateTimePicker: (props) => <View testID="DateTimePicker" {...props} />,
  dateTimePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  WebPageView: (props) => <View testID="WebPageView" {...props} />,
  QrScanner: (props) => <View testID="QrScanner" {...props} />,
};
