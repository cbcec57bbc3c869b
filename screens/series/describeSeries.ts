import type { SeriesProgress } from '@/types/scanner';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount } from '@/utils/numbers';

/** "71045 · 2024 · 12 figures". The boxes of some series hold a vehicle, which is a set. */
export function describeSeries({ series, checklist }: SeriesProgress): string {
  const firstEntry = checklist[0]?.entry;
  return joinDetails([
    series.number,
    (firstEntry?.boxedSet ?? firstEntry?.item)?.year,
    formatCount(checklist.length, firstEntry?.item.type === 'set' ? 'model' : 'figure'),
  ]);
}
