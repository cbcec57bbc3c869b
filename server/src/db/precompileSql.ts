import { sql, type SQL } from 'drizzle-orm';
import { MySqlDialect } from 'drizzle-orm/mysql-core';

const dialect = new MySqlDialect({ casing: 'snake_case' });

/** Renders a fragment that has no parameters. Drizzle otherwise renders it again for each query. */
export function precompileSql(fragment: SQL): SQL {
  return sql.raw(dialect.sqlToQuery(fragment).sql);
}
