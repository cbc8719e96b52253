import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // NetInfo's own reachability check calls a Google address; the app checks its API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null until the first reading.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
