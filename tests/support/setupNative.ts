import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AVOID_MIDNIGHT_TIMEOUT_MS, avoidMidnight } from './avoidMidnight';
import { checkQueryRequest } from './failOnUnindexedQuery';
import { network, waitForIdleNetwork } from './network';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

configure({ asyncUtilTimeout: 30_000 });

const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  if (String(input).includes(':runQuery')) checkQueryRequest(JSON.parse(init.body));

  // A cold Babel cache blocks for longer than the emulators keep an idle connection open.
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
network.install();

// gifted-charts and the query persister leave timers running, which must not outlive the file.
const timeouts = new Set<ReturnType<typeof setTimeout>>();
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = Object.assign((...timerArguments) => {
  const timeout = nodeSetTimeout(...timerArguments).unref();
  timeouts.add(timeout);
  return timeout;
}, nodeSetTimeout);

beforeAll(avoidMidnight, AVOID_MIDNIGHT_TIMEOUT_MS);

beforeEach(() => {
  // Replies from the emulators update the screens at any time, which `act` cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  network.requests = [];
  network.interceptor = null;
  network.setConnected(true);
});

afterAll(async () => {
  jest.useRealTimers();
  await waitForIdleNetwork();
  timeouts.forEach(clearTimeout);
});
