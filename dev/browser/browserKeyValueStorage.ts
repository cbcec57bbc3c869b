import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/types/services';

// AsyncStorage uses localStorage in a browser, which holds only 5 MB.
const store = createStore('studshelf-values', 'values');

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  getAllKeys: () => keys<string>(store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
  multiSet: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};
