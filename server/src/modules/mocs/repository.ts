import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import { mocs, type MocRow } from './tables';

/** Returns any user's MOC. The caller decides who may read it. */
export async function findMoc(executor: QueryExecutor, id: string): Promise<MocRow | undefined> {
  const [moc] = await executor.select().from(mocs).where(eq(mocs.id, id));
  return moc;
}
