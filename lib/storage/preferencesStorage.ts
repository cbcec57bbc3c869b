import type { Preferences } from '@/types/preferences';
import type { KeyValueStorage } from '@/types/services';

const PREFERENCES_KEY = 'preferences';

export async function readPreferences(storage: KeyValueStorage): Promise<Partial<Preferences>> {
  return JSON.parse((await storage.getItem(PREFERENCES_KEY)) ?? '{}');
}

export async function writePreferences(
  storage: KeyValueStorage,
  preferences: Partial<Preferences>,
) {
  await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
