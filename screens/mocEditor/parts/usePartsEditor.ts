import { useCallback, useState } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import type { MocPart } from '@/types/records';
import { countPieces, getMocPartKey, mergeMocParts } from '@/utils/mocParts';
import { formatCount, formatNumber } from '@/utils/numbers';

import { MAX_PART_QUANTITY, MAX_PART_ROW_COUNT } from '../mocFormValues';

/** The row in the part sheet. */
export interface EditedPart {
  item: ItemSummary;
  colorId: number | null;
  quantity: number;
  /** The key of the row that it replaces, or null for a new row. */
  replacedKey: string | null;
}

export type PartsEditor = ReturnType<typeof usePartsEditor>;

type PartsUpdater = (update: (parts: MocPart[]) => MocPart[]) => void;

/** The callbacks that rows receive are stable, so that editing one row renders only that row. */
export function usePartsEditor(parts: MocPart[], updateParts: PartsUpdater) {
  const showToast = useToast();
  const listView = useDisclosure();
  const importView = useDisclosure();
  const itemPicker = useDisclosure();
  const [editedPart, setEditedPart] = useState<EditedPart | null>(null);

  const setQuantity = useCallback(
    (changedPart: MocPart, quantity: number) =>
      updateParts((current) =>
        current.map((part) =>
          getMocPartKey(part) === getMocPartKey(changedPart) ? { ...part, quantity } : part,
        ),
      ),
    [updateParts],
  );

  const editPart = useCallback(
    (part: MocPart) => setEditedPart({ ...part, replacedKey: getMocPartKey(part) }),
    [],
  );

  /** Merges equal rows of `nextParts`, and reports any limit that they exceed. */
  function applyParts(nextParts: MocPart[], successMessage?: string) {
    const mergedParts = mergeMocParts(nextParts, MAX_PART_QUANTITY);
    if (mergedParts.length > MAX_PART_ROW_COUNT) {
      const message = `A parts list holds at most ${formatNumber(MAX_PART_ROW_COUNT)} rows.`;
      showToast({ tone: 'warning', message });
      return;
    }
    updateParts(() => mergedParts);

    const action = { label: 'Undo', onPress: () => updateParts(() => parts) };
    const omittedCount = countPieces(nextParts) - countPieces(mergedParts);
    if (omittedCount > 0) {
      const message = `${formatCount(omittedCount, 'part')} left out: a row holds at most ${formatNumber(MAX_PART_QUANTITY)}.`;
      showToast({ tone: 'warning', message, action });
    } else if (successMessage) {
      showToast({ message: successMessage, action });
    }
  }

  /** New rows go to the top, which the form shows and a scrolled list may not. */
  function addPart(part: MocPart) {
    applyParts([part, ...parts], listView.isOpen ? 'Added to the top of the list' : undefined);
  }

  function replacePart(key: string, replacement: MocPart) {
    applyParts(parts.map((part) => (getMocPartKey(part) === key ? replacement : part)));
  }

  function removePart(key: string) {
    applyParts(
      parts.filter((part) => getMocPartKey(part) !== key),
      'Row removed',
    );
  }

  function importParts(importedParts: MocPart[]) {
    importView.close();
    applyParts(
      [...parts, ...importedParts],
      `${formatCount(importedParts.length, 'row')} imported`,
    );
  }

  return {
    parts,
    listView,
    importView,
    itemPicker,
    isCoveringForm: listView.isOpen || importView.isOpen,
    editedPart,
    setEditedPart,
    editPart,
    setQuantity,
    addPart,
    replacePart,
    removePart,
    importParts,
    clearParts: () => applyParts([], 'Parts list cleared'),
  };
}
