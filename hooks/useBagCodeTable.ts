import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { loadBagCodeTable } from '@/redux/bagCodes/loadBagCodeTable';
import { selectBagCodeEntries, selectHasBagCodeLoadFailed } from '@/redux/slices/bagCodesSlice';

/** The table is loaded at launch; `entries` is null until then. */
export function useBagCodeTable() {
  const dispatch = useAppDispatch();
  return {
    entries: useAppSelector(selectBagCodeEntries),
    hasLoadFailed: useAppSelector(selectHasBagCodeLoadFailed),
    reload: () => void dispatch(loadBagCodeTable()),
  };
}
