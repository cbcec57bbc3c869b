import { Cron } from 'croner';

import type { Logger } from '../logger';

export interface ScheduledJob {
  name: string;
  /** A cron pattern in UTC; a sixth leading field gives the seconds. */
  cronPattern: string;
  runsAtStartup: boolean;
  run(): Promise<unknown>;
}

/** Starts the jobs and returns a function that stops them. A job never overlaps itself. */
export function startJobs(jobs: ScheduledJob[], logger: Logger): () => void {
  const schedules = jobs.map((job) => {
    const options = {
      timezone: 'UTC',
      protect: true,
      catch: (error: unknown) => logger.error({ err: error, job: job.name }, 'job failed'),
    };
    const schedule = new Cron(job.cronPattern, options, async () => {
      await job.run();
    });
    if (job.runsAtStartup) {
      void schedule.trigger();
    }
    return schedule;
  });
  return () => schedules.forEach((schedule) => schedule.stop());
}
