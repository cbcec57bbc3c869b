import type { Column } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { z } from 'zod';

import type { QueryExecutor, Transaction } from '../../db/database';
import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { RecordHeader, WriteHeader } from './schemas';
import type { RecordType } from './tables';

export interface RecordContext {
  executor: QueryExecutor;
  userId: string;
  catalog: CatalogSnapshot;
  now: Date;
}

/** The columns that every content table has. */
export type ContentRow = { id: string; userId: string; createdAt: Date };

export type ContentTable<Row> = MySqlTable & { id: Column; userId: Column; $inferSelect: Row };

export interface RecordWrite<Input, Row> {
  input: Input;
  /** Undefined when the write creates the record or restores a deleted one. */
  storedRow: Row | undefined;
  /** The `updatedAt` of the tombstone that the write restores. */
  tombstoneUpdatedAt: Date | undefined;
  /** The stored row's values, or those of a new row. */
  baseRow: ContentRow;
}

/** What the synchronization needs to know about one record type. */
export interface RecordDefinition<Input extends WriteHeader, Row extends ContentRow, Body> {
  recordType: RecordType;
  table: ContentTable<Row>;
  maxRecordCount: number;
  inputSchema: z.ZodType<Input>;
  recordSchema: z.ZodType<Body & RecordHeader>;
  /** Returns the row to store for a write that won. Throws an ApiError to reject the write. */
  mergeWrite(write: RecordWrite<Input, Row>, context: RecordContext): Row | Promise<Row>;
  /** Returns the row to store if part of a write that lost still applies. */
  mergeSupersededWrite?(
    input: Input,
    storedRow: Row,
    context: RecordContext,
  ): Promise<Row | undefined>;
  onRowsSaved?(transaction: Transaction, rows: Row[]): Promise<void>;
  /** Loads what the responses for `rows` add, and returns the function that serializes one row. */
  createSerializer(rows: Row[], context: RecordContext): Promise<(row: Row) => Body & object>;
}
