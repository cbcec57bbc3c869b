import { runWithNamedLock } from '../../db/namedLock';
import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/scheduler';
import { createWorkerPool } from '../../jobs/workerPool';
import { getUtcDate } from './calendarDates';
import { VALUES_LOCK_NAME, type RecomputationSummary } from './recomputeValues';
import type { RecomputationTask } from './recomputeValues.worker';
import { getLastComputationTime } from './valueRangeRepository';

export function createValuationJobs({
  config,
  database,
  clock,
  logger,
}: Dependencies): ScheduledJob[] {
  const workerPool = createWorkerPool<RecomputationTask, RecomputationSummary>(
    'recomputeValues',
    1,
  );

  async function recomputeValuesIfDue(): Promise<RecomputationSummary | null> {
    const currentTime = clock.now();
    const lastComputedAt = await getLastComputationTime(database);
    if (lastComputedAt && getUtcDate(lastComputedAt) === getUtcDate(currentTime)) {
      return null;
    }
    const summary = await workerPool.run({
      databaseUrl: config.DATABASE_URL,
      computedAt: currentTime,
    });
    logger.info(summary, 'values recomputed');
    return summary;
  }

  return [
    {
      name: 'values-recompute',
      // The work is due once per UTC date, at midnight. The other checks repeat a failed run.
      cronPattern: '*/15 * * * *',
      runsAtStartup: true,
      run: () =>
        runWithNamedLock(
          database,
          { name: VALUES_LOCK_NAME, timeoutSeconds: 0 },
          recomputeValuesIfDue,
        ),
    },
  ];
}
