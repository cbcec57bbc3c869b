import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { createDatabase, type Database } from './db/database';
import { createLogger, type Logger } from './logger';
import { createMailer, type Mailer } from './mailer';
import { createCatalogService, type CatalogService } from './modules/catalog/catalogService';
import { createMediaStorage, type MediaStorage } from './modules/media/mediaStorage';

export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer | null;
  mediaStorage: MediaStorage;
  catalog: CatalogService;
}

/** Builds the dependencies without connecting to anything. */
export function createDependencies(config: Config): Dependencies {
  const database = createDatabase(config.DATABASE_URL);
  return {
    config,
    database,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createMailer(config),
    mediaStorage: createMediaStorage(config),
    catalog: createCatalogService(database),
  };
}
