import { runWithNamedLock } from '../../db/namedLock';
import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/scheduler';
import { deleteQueuedFiles } from './deletionQueue';
import { deleteOrphanedFiles } from './orphanedFiles';

const ORPHAN_JOB_NAME = 'delete-orphaned-media';

export function createMediaJobs(dependencies: Dependencies): ScheduledJob[] {
  return [
    {
      name: 'delete-queued-media',
      cronPattern: '* * * * *',
      runsAtStartup: true,
      run: () => deleteQueuedFiles(dependencies, Infinity),
    },
    {
      name: ORPHAN_JOB_NAME,
      cronPattern: '30 4 * * *',
      runsAtStartup: false,
      run: () =>
        runWithNamedLock(dependencies.database, { name: ORPHAN_JOB_NAME, timeoutSeconds: 0 }, () =>
          deleteOrphanedFiles(dependencies),
        ),
    },
  ];
}
