import { customType, datetime } from 'drizzle-orm/mysql-core';

export function encodeUuid(uuid: string): Buffer {
  return Buffer.from(uuid.replaceAll('-', ''), 'hex');
}

export function decodeUuid(bytes: Buffer): string {
  const hex = bytes.toString('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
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
