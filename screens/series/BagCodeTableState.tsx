import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { useBagCodeTable } from '@/hooks/useBagCodeTable';

/** Shown while there is no bag code table on the device. */
export function BagCodeTableState() {
  const { hasLoadFailed, reload } = useBagCodeTable();
  if (!hasLoadFailed) {
    return <ListSkeleton />;
  }
  return (
    <LoadErrorState
      message="Connect once, and the checklists then work offline."
      onRetry={reload}
    />
  );
}
