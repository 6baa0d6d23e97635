import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createConnectivity(serverUrl) {
  // The default reachability URL and Android's own check both depend on reaching Google.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribe(onChange) {
      // Null means unknown, which is not offline.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onChange(isConnected !== false && isInternetReachable !== false)
      );
      // iOS delivers no network events in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
