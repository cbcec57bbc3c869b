import type { BagCodeEntry } from '@/redux/api/generated/studshelfApi';

/** `text` is the trimmed DataMatrix text, which differs from box to box. */
export type ScanResult =
  | { status: 'matched'; text: string; entry: BagCodeEntry }
  | { status: 'checking' | 'unknown' | 'legacy' | 'unchecked'; text: string };

export interface ScannedBox {
  text: string;
  /** The position in scan order, from 1. It stays the same when other boxes are removed. */
  boxNumber: number;
  entry: BagCodeEntry;
}

export interface ScannedBoxWithOwnership extends ScannedBox {
  ownedCount: number;
  /** An earlier box of the scan session holds the same item. */
  isDuplicate: boolean;
  isNeeded: boolean;
}

export interface SeriesProgress {
  series: BagCodeEntry['series'];
  checklist: { entry: BagCodeEntry; ownedCount: number }[];
  collectedCount: number;
}
