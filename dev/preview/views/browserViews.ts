import type { NativeViews } from '../../../src/platform/views/NativeViews';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserQrScanner } from './BrowserQrScanner';
import { BrowserWebPageView } from './BrowserWebPageView';
import './switch.css';
import './textarea.css';

export const browserViews: NativeViews = {
  DateTimePicker: BrowserDateTimePicker,
  dateTimePickerPresentation: 'inline',
  WebPageView: BrowserWebPageView,
  QrScanner: BrowserQrScanner,
};
