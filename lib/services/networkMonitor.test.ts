import { addNetworkStateListener } from 'expo-network';

import { networkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

it('reports the current state on subscribing', async () => {
  expect(await new Promise((resolve) => networkMonitor.subscribe(resolve))).toBe(false);
});

it('counts a local network without internet access as online', () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});

it('removes its native listener on unsubscribing', () => {
  networkMonitor.subscribe(jest.fn())();

  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
