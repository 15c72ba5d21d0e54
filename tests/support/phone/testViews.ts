import { createElement } from 'react';
import type { NativeViews } from '../../../src/platform/views/NativeViews';

/** The host view keeps its props, so `fireEvent(view, 'scan', text)` calls `onScan`. */
function createHostView(testID: string) {
  return (props) => createElement('View', { testID, ...props });
}

export const testViews: NativeViews = {
  DateTimePicker: createHostView('DateTimePicker'),
  dateTimePickerPresentation: globalThis.PLATFORM === 'android' ? 'dialog' : 'inline',
  WebPageView: createHostView('WebPageView'),
  QrScanner: createHostView('QrScanner'),
};
