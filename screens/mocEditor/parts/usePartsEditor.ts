import { useCallback, useState } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import type { MocPart } from '@/types/records';
import { getMocPartKey, mergeMocParts } from '@/utils/mocParts';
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

  const replacePart = useCallback(
    (key: string, replacement: MocPart) =>
      updateParts((current) =>
        mergeMocParts(
          current.map((part) => (getMocPartKey(part) === key ? replacement : part)),
          MAX_PART_QUANTITY,
        ),
      ),
    [updateParts],
  );

  const editPart = useCallback(
    (part: MocPart) => setEditedPart({ ...part, replacedKey: getMocPartKey(part) }),
    [],
  );

  function removePart(key: string) {
    updateParts((current) => current.filter((part) => getMocPartKey(part) !== key));
  }

  /** New rows go to the top, where the form shows them. */
  function addPart(part: MocPart) {
    const mergedParts = mergeMocParts([part, ...parts], MAX_PART_QUANTITY);
    if (mergedParts.length > MAX_PART_ROW_COUNT) {
      const message = `A parts list holds at most ${formatNumber(MAX_PART_ROW_COUNT)} rows.`;
      showToast({ tone: 'warning', message });
      return;
    }
    updateParts(() => mergedParts);
  }

  function replaceAllParts(nextParts: MocPart[], message: string) {
    updateParts(() => nextParts);
    showToast({ message, action: { label: 'Undo', onPress: () => updateParts(() => parts) } });
  }

  function importParts(importedParts: MocPart[]) {
    importView.close();
    replaceAllParts(
      mergeMocParts([...parts, ...importedParts], MAX_PART_QUANTITY),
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
    addPart,
    replacePart,
    removePart,
    importParts,
    clearParts: () => replaceAllParts([], 'Parts list cleared'),
  };
}
