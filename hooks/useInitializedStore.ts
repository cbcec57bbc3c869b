import { useEffect, useState } from 'react';

import { initializeApp, monitorDeviceStatus } from '@/redux/initializeApp';
import { createStore } from '@/redux/store';
import type { AppStore } from '@/redux/types';
import type { Services } from '@/types/services';

export function useInitializedStore(services: Services): AppStore {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    void store.dispatch(initializeApp());
    return store.dispatch(monitorDeviceStatus());
  }, [store]);

  return store;
}
