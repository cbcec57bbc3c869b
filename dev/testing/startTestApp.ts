import { clearAllListeners } from '@reduxjs/toolkit';

import { startFakeServer, type FakeServer } from '@/dev/fake-server/startFakeServer';
import { registerCleanup } from '@/dev/testing/cleanups';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { writePreferences } from '@/lib/storage/preferencesStorage';
import { writeSession } from '@/lib/storage/sessionStorage';
import { baseApi } from '@/redux/api/baseApi';
import { initializeApp, monitorDeviceStatus } from '@/redux/initializeApp';
import { sessionEnded } from '@/redux/slices/sessionSlice';
import { createStore } from '@/redux/store';
import type { AppStore } from '@/redux/types';
import type { Services } from '@/types/services';

export interface TestAppOptions {
  isSignedIn?: boolean;
  hasSeenWelcome?: boolean;
  /** Runs before the launch, to set responses and stored data. */
  prepare?(context: { server: FakeServer; services: TestServices }): unknown;
}

/** Ends the requests and timers of synchronization and RTK Query, so that none outlives a test. */
async function stopStore({ dispatch }: AppStore): Promise<void> {
  const listRunningQueries = () => dispatch(baseApi.util.getRunningQueriesThunk());
  dispatch(sessionEnded({ userId: '', reason: 'signed_out' }));
  dispatch(clearAllListeners());
  do {
    listRunningQueries().forEach((query) => query.abort());
    // Redux Toolkit notifies subscribers in the next animation frame.
    await new Promise(requestAnimationFrame);
  } while (listRunningQueries().length > 0);
  dispatch(baseApi.util.resetApiState());
}

/** Launches a store as the app does. Calling it again with the same `services` is a restart. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = createStore(services);
  registerCleanup(store.dispatch(monitorDeviceStatus()));
  registerCleanup(() => stopStore(store));
  await store.dispatch(initializeApp());
  return store;
}

/** Starts a fake server and a store that uses it. Both stop when the test ends. */
export async function startTestApp(options: TestAppOptions = {}) {
  const { isSignedIn = false, hasSeenWelcome = true, prepare } = options;
  const server = await startFakeServer();
  registerCleanup(server.stop);

  const services = createTestServices(server.url);
  const account = server.createAccount();
  await writePreferences(services.keyValueStorage, { hasSeenWelcome });
  if (isSignedIn) {
    await writeSession(services, account);
  }
  await prepare?.({ server, services });

  function setOnline(isOnline: boolean) {
    server.setReachable(isOnline);
    services.networkMonitor.setOnline(isOnline);
  }

  return { server, services, account, setOnline, store: await launchStore(services) };
}
