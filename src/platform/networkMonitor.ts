import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from './PlatformServices';

/** An unknown state (`null`) counts as connected, so that no false offline status is shown. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe polls a Google host. `configure` drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which is stale after iOS has suspended the app.
    fetchIsConnected: async () => isConnected(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
