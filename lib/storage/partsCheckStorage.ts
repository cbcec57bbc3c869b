import type { KeyValueStorage } from '@/types/services';

import { getUserKeyPrefix } from './userData';

/** An unfinished parts check. It stays on the device; only its result is synchronized. */
interface PartsCheckDraft {
  schemaVersion: 1;
  missingQuantities: Record<string, number | undefined>;
}

export function createPartsCheckStorage(storage: KeyValueStorage, userId: string, copyId: string) {
  const key = `${getUserKeyPrefix(userId)}partsCheck:${copyId}`;
  return {
    async readDraft(): Promise<PartsCheckDraft | null> {
      return JSON.parse((await storage.getItem(key)) ?? 'null');
    },
    writeDraft: (draft: PartsCheckDraft) => storage.setItem(key, JSON.stringify(draft)),
    removeDraft: () => storage.multiRemove([key]),
  };
}
