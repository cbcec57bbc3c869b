import { parseConfig } from './config';
import { createDependencies } from './dependencies';
import { describeFailure } from './describeFailure';
import { startHttpServer } from './httpServer';
import { startJobs } from './jobs/scheduler';
import { createMediaJobs } from './modules/media/jobs';
import { createValuationJobs } from './modules/valuation/jobs';

async function main(): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  const { catalog, logger } = dependencies;

  await catalog.refresh();
  const httpServer = await startHttpServer(dependencies);
  const stopJobs = startJobs(
    [
      {
        name: 'catalog-refresh',
        cronPattern: '*/2 * * * * *',
        runsAtStartup: false,
        run: () => catalog.refresh(),
      },
      ...createValuationJobs(dependencies),
      ...createMediaJobs(dependencies),
    ],
    logger,
  );
  logger.info({ port: httpServer.port }, 'listening');

  // A job that is cut short is safe: each one commits atomically and runs again at the next start.
  async function shutDown(): Promise<void> {
    stopJobs();
    await httpServer.close();
    process.exit(0);
  }
  process.once('SIGTERM', () => void shutDown());
  process.once('SIGINT', () => void shutDown());
}

try {
  await main();
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
