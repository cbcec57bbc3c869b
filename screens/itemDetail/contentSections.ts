import { groupBy, orderBy, sumBy } from 'es-toolkit';

import type { ContentRow } from '@/redux/api/generated/studshelfApi';

export type ContentSectionName = 'sets' | 'minifigs' | 'parts' | 'spares';

export interface ContentSection {
  name: ContentSectionName;
  title: string;
  /** Largest quantity first. */
  rows: ContentRow[];
  totalQuantity: number;
}

const SECTION_TITLES: [ContentSectionName, string][] = [
  ['sets', 'Sets'],
  ['minifigs', 'Minifigures'],
  ['parts', 'Parts'],
  ['spares', 'Spares'],
];

/** Returns the sections that have rows, in display order. */
export function groupContents(contents: readonly ContentRow[]): ContentSection[] {
  const rowsBySection = groupBy(contents, ({ item, isSpare }): ContentSectionName =>
    isSpare ? 'spares' : `${item.type}s`,
  );
  return SECTION_TITLES.filter(([name]) => name in rowsBySection).map(([name, title]) => ({
    name,
    title,
    rows: orderBy(rowsBySection[name], ['quantity'], ['desc']),
    totalQuantity: sumBy(rowsBySection[name], ({ quantity }) => quantity),
  }));
}

export function getContentRowKey({ item, colorId }: ContentRow): string {
  return `${item.id}:${colorId}`;
}
