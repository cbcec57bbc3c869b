import { customType } from 'drizzle-orm/mysql-core';

/** JSON stored as text, because MySQL returns a JSON column parsed and MariaDB does not. */
export function jsonText<Value>() {
  return customType<{ data: Value; driverData: string }>({
    dataType: () => 'mediumtext',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text): Value => JSON.parse(text),
  })();
}
