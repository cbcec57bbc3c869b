import { customType } from 'drizzle-orm/mysql-core';

/** A list as JSON text. A JSON column is read as text from MariaDB and as objects from MySQL. */
export function jsonList<Element>() {
  return customType<{ data: Element[]; driverData: string }>({
    dataType: () => 'mediumtext',
    toDriver: (elements) => JSON.stringify(elements),
    fromDriver: (text) => JSON.parse(text) as Element[],
  })();
}
