import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';

const FIRST_TIMESTAMP_MS = Date.UTC(2026, 0, 1);

/** An instant in the past, `seconds` after the default `updatedAt` of a pushed record. */
export function createTimestamp(seconds: number): string {
  return new Date(FIRST_TIMESTAMP_MS + seconds * 1000).toISOString();
}

/** Gives each record a new `id` and the first timestamp, unless it has its own. */
export async function pushRecords(client: ApiClient, path: string, records: object[]) {
  const response = await client.put(path, {
    records: records.map((fields) => ({
      id: randomUUID(),
      updatedAt: createTimestamp(0),
      ...fields,
    })),
  });
  if (response.status !== 200) {
    throw new Error(`PUT ${path} returned ${response.status}: ${response.text}`);
  }
  return response.body.results;
}

export async function pushRecord(client: ApiClient, path: string, fields: object) {
  const [result] = await pushRecords(client, path, [fields]);
  return result;
}

export function pushDeletion(client: ApiClient, path: string, id: string, updatedAt: string) {
  return pushRecord(client, path, { id, updatedAt, deletedAt: updatedAt });
}

export async function pullAllRecords(client: ApiClient, path: string, startCursor = '') {
  const records = [];
  let page = { records: [], cursor: startCursor, hasMore: true };
  while (page.hasMore) {
    const response = await client.get(`${path}?cursor=${page.cursor}`);
    if (response.status !== 200) {
      throw new Error(`GET ${path} returned ${response.status}: ${response.text}`);
    }
    page = response.body;
    records.push(...page.records);
  }
  return { records, cursor: page.cursor };
}
