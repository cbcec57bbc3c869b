import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/types/services';

export const OFFLINE_POLL_INTERVAL_MS = 3_000;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let isSubscribed = true;

    function reportState({ isConnected, isInternetReachable }: NetworkState) {
      if (!isSubscribed) {
        return;
      }
      // A local network may lack internet access, and Android leaves `isConnected` false for a
      // transport that expo-network does not know, such as USB.
      const isOnline = isConnected !== false || isInternetReachable === true;
      listener(isOnline);
      // Android sends no event when it unblocks a backgrounded app or finishes a slow handover.
      clearTimeout(pollTimer);
      pollTimer = isOnline ? undefined : setTimeout(readState, OFFLINE_POLL_INTERVAL_MS);
    }

    function readState() {
      void getNetworkStateAsync().then(reportState);
    }

    const subscription = addNetworkStateListener(reportState);
    readState();
    return () => {
      isSubscribed = false;
      clearTimeout(pollTimer);
      subscription.remove();
    };
  },
};
