import { LRUCache } from 'lru-cache';

import type { Database } from '../../db/database';
import type { RateTable } from './currencyConversion';
import { getLatestRateImportId, loadRateTable } from './exchangeRateRepository';

export type RateTableGetter = () => Promise<RateTable>;

/** Returns a function that gives the rates of the latest import, which it loads once. */
export function createRateTableGetter(database: Database): RateTableGetter {
  const cache = new LRUCache<number, RateTable>({
    max: 1,
    // A request that waits for the previous import's rates still gets an answer.
    ignoreFetchAbort: true,
    fetchMethod: () => loadRateTable(database),
  });
  return async () => {
    const importId = await getLatestRateImportId(database);
    return importId === null ? new Map() : cache.forceFetch(importId);
  };
}
