import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';

import type { NetworkService } from '@/src/services/services';

/**
 * Only `NONE` is certainly offline. Android also clears `isConnected` for a transport that it does
 * not recognize, and `isInternetReachable` until it has validated a network.
 */
function isOnline(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const networkService: NetworkService = {
  subscribe(listener) {
    let isInitialStateStale = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      listener(isOnline(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (!isInitialStateStale) {
        listener(isOnline(state));
      }
    });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
