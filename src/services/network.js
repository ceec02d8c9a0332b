import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Android reports isConnected on a Wi-Fi network that has no internet, such as a captive portal.
const parseIsOnline = (state) => Boolean(state.isConnected && state.isInternetReachable);

export const network = {
  isOnline: async () => parseIsOnline(await getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(parseIsOnline(state)));
    return () => subscription.remove();
  },
};
