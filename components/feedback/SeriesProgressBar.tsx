import { ProgressBar } from '@/components/feedback/ProgressBar';
import type { SeriesProgress } from '@/types/scanner';

interface SeriesProgressBarProps {
  progress: SeriesProgress;
  isOnHeader?: boolean;
}

export function SeriesProgressBar({ progress, isOnHeader }: SeriesProgressBarProps) {
  const { series, checklist, collectedCount } = progress;
  return (
    <ProgressBar
      label={`${series.name}: ${collectedCount} of ${checklist.length} collected`}
      fraction={collectedCount / checklist.length}
      isOnHeader={isOnHeader}
    />
  );
}
