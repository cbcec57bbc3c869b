import { randomUUID } from 'node:crypto';

import type { Account } from './apiClient';

/** Creates one copy for each element, and returns their ids. */
export async function pushCopies(account: Account, copies: object[]): Promise<string[]> {
  const updatedAt = new Date().toISOString();
  const records = copies.map((fields) => ({ id: randomUUID(), updatedAt, ...fields }));
  await account.http.put('/copies', { records });
  return records.map(({ id }) => id);
}

export async function listCopies(account: Account) {
  const { data } = await account.http.get('/copies');
  return data.records.filter((record) => record.deletedAt === null);
}
