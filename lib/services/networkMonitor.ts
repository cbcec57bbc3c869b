import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/types/services';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is not used: the server can be on a network with no internet access.
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
