import { sql, type Column, type SQL } from 'drizzle-orm';
import { customType, datetime } from 'drizzle-orm/mysql-core';

export function encodeUuid(uuid: string): Buffer {
  return Buffer.from(uuid.replaceAll('-', ''), 'hex');
}

export function decodeUuid(bytes: Buffer): string {
  const hex = bytes.toString('hex');
  // A template literal would keep the pieces as a tree of strings, with six times the memory.
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    hex.slice(12, 16),
    hex.slice(16, 20),
    hex.slice(20),
  ].join('-');
}

/** Drizzle's inArray() for UUIDs, as one parameter, which is faster for hundreds of them. */
export function isUuidIn(column: Column, uuids: readonly string[]): SQL {
  return uuids.length === 0 ? sql`false` : sql`${column} in (${sql.param(uuids.map(encodeUuid))})`;
}

export const uuid = customType<{ data: string; driverData: Buffer }>({
  dataType: () => 'binary(16)',
  toDriver: encodeUuid,
  fromDriver: decodeUuid,
});

/** Text compared byte by byte. The database's collation ignores case, accents and trailing spaces. */
export const binaryText = customType<{
  data: string;
  driverData: Buffer | string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => `varbinary(${length})`,
  fromDriver: (value) => value.toString(),
});

/** A UTC instant with milliseconds. */
export const instant = () => datetime({ mode: 'date', fsp: 3 });
