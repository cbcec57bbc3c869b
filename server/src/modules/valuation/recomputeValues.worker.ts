import { createDatabase } from '../../db/database';
import { recomputeValues, type RecomputationSummary } from './recomputeValues';

export interface RecomputationTask {
  databaseUrl: string;
  computedAt: Date;
}

export default async function runRecomputationTask({
  databaseUrl,
  computedAt,
}: RecomputationTask): Promise<RecomputationSummary> {
  const database = createDatabase(databaseUrl);
  try {
    return await database.transaction((transaction) => recomputeValues(transaction, computedAt));
  } finally {
    await database.$client.end();
  }
}
