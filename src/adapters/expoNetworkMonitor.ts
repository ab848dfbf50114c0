import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/services/networkMonitor';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateStale = false;
    // isInternetReachable is ignored: Android reports false on a network that it has not
    // validated, although the API can be reachable on it. An undefined isConnected is unknown.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);

    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      reportState(state);
    });
    // Subscribing emits nothing on Android.
    void getNetworkStateAsync().then((state) => {
      if (!isInitialStateStale) reportState(state);
    });

    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
