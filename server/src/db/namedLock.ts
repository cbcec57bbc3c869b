import type { RowDataPacket } from 'mysql2/promise';

import type { Database } from './database';

// Lock names are global to the MySQL server and limited to 64 characters.
const LOCK_NAME_SQL = "SHA1(CONCAT(DATABASE(), ':', ?))";

interface NamedLockOptions {
  name: string;
  timeoutSeconds: number;
}

/**
 * Runs `task` while holding a lock that all processes on this database share. Returns null if the
 * lock was not free within `timeoutSeconds`. MySQL releases the lock of a process that dies.
 */
export async function runWithNamedLock<Result>(
  database: Database,
  { name, timeoutSeconds }: NamedLockOptions,
  task: () => Promise<Result>,
): Promise<Result | null> {
  const connection = await database.$client.getConnection();
  try {
    const [rows] = await connection.query<RowDataPacket[]>(
      `SELECT GET_LOCK(${LOCK_NAME_SQL}, ?) AS isAcquired`,
      [name, timeoutSeconds],
    );
    if (rows[0]?.isAcquired !== 1) {
      return null;
    }
    try {
      return await task();
    } finally {
      await connection.query(`DO RELEASE_LOCK(${LOCK_NAME_SQL})`, [name]);
    }
  } finally {
    connection.release();
  }
}
