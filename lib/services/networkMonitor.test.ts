import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { networkMonitor, OFFLINE_POLL_INTERVAL_MS } from './networkMonitor';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function subscribeInState(state) {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue(state);
  const unsubscribe = networkMonitor.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

it.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: true }, true],
])('reports the initial state %o as %s', async (state, expectedIsOnline) => {
  const { listener } = await subscribeInState(state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it('reports a native event', async () => {
  const { listener } = await subscribeInState({ isConnected: true });

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('detects a connection that returns without an event', async () => {
  const { listener } = await subscribeInState({ isConnected: false });

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('removes its native listener and timer on unsubscribing', async () => {
  const { unsubscribe } = await subscribeInState({ isConnected: false });

  unsubscribe();

  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
