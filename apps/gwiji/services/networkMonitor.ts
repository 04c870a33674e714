import { addEventListener } from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const netInfoMonitor: NetworkMonitor = {
  // Null means unknown. A phone whose prepaid data ran out is connected but not reachable.
  subscribe: (listener) =>
    addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    ),
};
