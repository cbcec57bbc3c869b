import type { KeyValueStorage } from '@/types/services';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Enforces Android's limit on the size of a value. */
export function createMemoryKeyValueStorage() {
  const values = new Map<string, string>();

  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      if (entries.some(([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES)) {
        throw new Error(`a value exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES})`);
      }
      // The round trip through UTF-8 damages a lone surrogate, as the native bridge does.
      entries.forEach(([key, value]) => values.set(key, Buffer.from(value).toString()));
    },
  };
  return storage;
}

/**
 * Makes the next `multiSet` store only its first entry and never settle, as when iOS kills the app
 * during it. Resolves at that point.
 */
export function interruptNextWrite(storage: KeyValueStorage): Promise<void> {
  const { multiSet } = storage;
  return new Promise((resolve) => {
    storage.multiSet = (entries) => {
      storage.multiSet = multiSet;
      resolve(multiSet(entries.slice(0, 1)));
      return new Promise(() => {});
    };
  });
}
