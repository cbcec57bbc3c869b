import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/scheduler';

export function createValuationJobs(_dependencies: Dependencies): ScheduledJob[] {
  return [];
}
