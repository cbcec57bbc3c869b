import type { VersionedValue } from '@/lib/storage/versionedValues';

/** `valueType` is a record type, `fileOperation` or `metadata`. */
type StorageMigration = (value: unknown, valueType: string) => unknown;

/**
 * The migration at index 0 converts version 1 to version 2, and so on. A new field with a default
 * needs no migration: add the default to `recordDefinitions.ts`.
 */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

export const SCHEMA_VERSION = STORAGE_MIGRATIONS.length + 1;

export function migrateValue(
  { schemaVersion, value }: VersionedValue,
  valueType: string,
  migrations = STORAGE_MIGRATIONS,
): unknown {
  return migrations
    .slice(schemaVersion - 1)
    .reduce((migratedValue, migrate) => migrate(migratedValue, valueType), value);
}
