import { Badge } from '@/components/primitives/Badge';
import { useServices } from '@/hooks/useServices';
import { isStale } from '@/utils/valueRanges';

interface ValueBadgesProps {
  computedAt: string | null;
  hasSampleData: boolean;
}

/** The reasons to distrust a value, if there are any. Place it in a Row. */
export function ValueBadges({ computedAt, hasSampleData }: ValueBadgesProps) {
  const { clock } = useServices();
  return (
    <>
      {isStale(computedAt, clock.getCurrentTime()) && (
        <Badge tone="warning" icon="time-outline" label="stale" />
      )}
      {hasSampleData && <Badge tone="selected" label="Sample data" />}
    </>
  );
}
