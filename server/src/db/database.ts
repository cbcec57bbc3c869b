import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';

const CONNECTION_LIMIT = 20;

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** What a repository function accepts when it can run inside or outside a transaction. */
export type QueryExecutor = Database | Transaction;

export function createDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit: CONNECTION_LIMIT,
    charset: 'UTF8MB4_UNICODE_520_CI',
    timezone: 'Z',
    dateStrings: ['DATE'],
    // Capturing a stack trace for every query costs more than a primary key lookup.
    trace: false,
  });
  // READ COMMITTED takes no gap locks, so different users' inserts cannot deadlock each other.
  pool.pool.on('connection', (connection) => {
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) {
        connection.destroy();
      }
    });
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}
