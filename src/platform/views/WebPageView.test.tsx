import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { WebPageView } from './WebPageView';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const props = {
  url: 'https://pref.example/bp',
  onProgress: jest.fn(),
  onLoad: jest.fn(),
  onError: jest.fn(),
};

function requestNavigation(request) {
  return screen.root.props.onShouldStartLoadWithRequest(request);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<WebPageView {...props} />);
});

it('reports the loading progress', () => {
  fireEvent(screen.root, 'loadProgress', { nativeEvent: { progress: 0.4 } });

  expect(props.onProgress).toHaveBeenCalledWith(0.4);
});

it.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports an error for %s',
  (handlerName) => {
    screen.root.props[handlerName]({ nativeEvent: {} });

    expect(props.onError).toHaveBeenCalledTimes(1);
  },
);

it.each([
  [true, { url: 'https://pref.example/other?lang=en' }],
  [true, { url: 'https://video.example/embed', isTopFrame: false }],
  [false, { url: 'https://other.example/', isTopFrame: true }],
  [false, { url: 'https://pref.example.other.example/bp' }],
  [false, { url: 'http://pref.example/bp' }],
])('returns %p for the navigation request %j', (expected, request) => {
  expect(requestNavigation(request)).toBe(expected);
});

it('opens another origin in the browser', () => {
  requestNavigation({ url: 'https://other.example/' });

  expect(openURL).toHaveBeenCalledWith('https://other.example/');
});
