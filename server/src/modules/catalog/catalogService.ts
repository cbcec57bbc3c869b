import type { Database } from '../../db/database';
import type { CatalogSnapshot } from './catalogSnapshot';
import { getCatalogVersion, loadCatalogSnapshot } from './loadCatalogSnapshot';

export interface CatalogService {
  /** Returns the loaded catalog. Take it once per request, so that all reads see one import. */
  getSnapshot(): CatalogSnapshot;
  /** Loads the catalog if an import has changed it. Requests use the old one meanwhile. */
  refresh(): Promise<void>;
}

export function createCatalogService(database: Database): CatalogService {
  let snapshot: CatalogSnapshot | null = null;
  return {
    getSnapshot() {
      if (!snapshot) {
        throw new Error('refresh() must finish before getSnapshot() is called');
      }
      return snapshot;
    },
    async refresh() {
      if (snapshot?.version !== (await getCatalogVersion(database))) {
        snapshot = await loadCatalogSnapshot(database);
      }
    },
  };
}
