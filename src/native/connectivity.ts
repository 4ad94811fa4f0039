import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../shared/services/system';

export function createConnectivity(netInfo: typeof NetInfo, apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default probe goes to Google. `configure` removes listeners, so it must come first.
  netInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });
  netInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that no probe has finished yet, so a request is still worth sending.
    const isOnlineNow = isConnected !== false && isInternetReachable !== false;
    if (isOnlineNow !== isOnline) {
      isOnline = isOnlineNow;
      listeners.forEach(listener => listener(isOnlineNow));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
