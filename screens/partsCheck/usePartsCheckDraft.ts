import { useEffect, useMemo, useState } from 'react';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { createPartsCheckStorage } from '@/lib/storage/partsCheckStorage';

import type { MissingQuantityByKey } from './partsCheck';

/** Stores every change, so that a check resumes after leaving the screen or restarting the app. */
export function usePartsCheckDraft(copyId: string) {
  const { keyValueStorage } = useServices();
  const userId = useSession().user?.id ?? '';
  const showToast = useToast();
  const storage = useMemo(
    () => createPartsCheckStorage(keyValueStorage, userId, copyId),
    [keyValueStorage, userId, copyId],
  );
  const [isLoading, setIsLoading] = useState(true);
  const [missingQuantities, setMissingQuantities] = useState<MissingQuantityByKey | null>(null);

  useEffect(() => {
    storage
      .readDraft()
      .then((draft) => setMissingQuantities(draft?.missingQuantities ?? null))
      .catch(() => showToast({ tone: 'warning', message: "Couldn't resume your earlier check" }))
      .finally(() => setIsLoading(false));
  }, [storage, showToast]);

  function saveQuantities(quantities: MissingQuantityByKey) {
    setMissingQuantities(quantities);
    storage
      .writeDraft({ schemaVersion: 1, missingQuantities: quantities })
      .catch(() => showToast(SAVE_FAILED_TOAST));
  }

  return { isLoading, missingQuantities, saveQuantities, removeDraft: storage.removeDraft };
}

export type PartsCheckDraftState = ReturnType<typeof usePartsCheckDraft>;
