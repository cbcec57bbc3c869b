import { useMemo, useState } from 'react';

/** `selectedIds` is null outside selection mode. The returned functions keep their identity. */
export function useCopySelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [isStartedFromMenu, setIsStartedFromMenu] = useState(false);

  const actions = useMemo(
    () => ({
      startSelection() {
        setSelectedIds(new Set());
        setIsStartedFromMenu(true);
      },
      endSelection() {
        setSelectedIds(null);
        setIsStartedFromMenu(false);
      },
      /** Selects the copies, or deselects them if all are selected. Enters selection mode. */
      toggleCopies: (copyIds: readonly string[]) =>
        setSelectedIds((currentIds) => {
          const nextIds = new Set(currentIds);
          const areAllSelected = copyIds.every((id) => nextIds.has(id));
          copyIds.forEach((id) => (areAllSelected ? nextIds.delete(id) : nextIds.add(id)));
          return nextIds;
        }),
    }),
    [],
  );

  return { selectedIds, isStartedFromMenu, ...actions };
}
