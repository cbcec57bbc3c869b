import type { CopyDetails, RowErrorCode } from '../schemas';
import type { ItemReference } from './readItemReference';

export type ImportTarget = 'collection' | 'parts';

/** A row as the file states it, before it is matched to the catalog. */
export interface SourceRow {
  lineNumber: number;
  cells: string[];
  reference: ItemReference;
  /** Null when the cell is not a usable quantity. */
  quantity: number | null;
  isWishlist: boolean;
  details: CopyDetails;
  errorCode: RowErrorCode | null;
}
