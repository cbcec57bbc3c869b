import type { TableRow } from '../../../files/table';
import type { Layout } from './layouts';

/** Every file format is reduced to this, so that one reader interprets the rows of all of them. */
export interface SourceTable {
  layout: Layout;
  headerCells: string[];
  rows: TableRow[];
}
