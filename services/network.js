import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// An unknown state counts as online: the request then shows whether it is.
const isOnlineState = (state) => state.isConnected !== false;

export const network = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnlineState, () => true),

  /** Calls `listener(isOnline)` on each change, and returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
