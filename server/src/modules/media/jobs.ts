import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/scheduler';

export function createMediaJobs(_dependencies: Dependencies): ScheduledJob[] {
  return [];
}
