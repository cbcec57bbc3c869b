import type { Database } from '../../db/database';

export interface CatalogService {
  /** Loads the catalog if an import has changed it since the last call. */
  refresh(): Promise<void>;
}

export function createCatalogService(_database: Database): CatalogService {
  return { refresh: async () => {} };
}
