import { SPACING } from '@/components/theme';

const MIN_COLUMN_COUNT = 2;
const MIN_TABLET_COLUMN_WIDTH = 200;

/** Each tile pads itself by half of the gap, and the list's own padding makes up the rest. */
export const TILE_PADDING = SPACING.section / 2;

export function getColumnCount(windowWidth: number): number {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(windowWidth / MIN_TABLET_COLUMN_WIDTH));
}
