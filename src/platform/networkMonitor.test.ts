import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('disables the reachability probe', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [true, null],
])('returns %p when the refreshed isConnected is %p', async (expected, isConnected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetworkMonitor().fetchIsConnected()).toBe(expected);
});

it('notifies a subscriber of a reconnection regardless of isInternetReachable', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});
