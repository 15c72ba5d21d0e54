import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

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

// React calls it for every fiber, and the preset's mock would keep each call in memory.
performance.now = Date.now;

beforeEach(() => {
  // Replies from the emulators update the screens at any time, which `act` cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});
