import { buildItem } from '@/dev/testing/buildItem';
import type {
  CatalogItem,
  CatalogPage,
  ContentRow,
  ItemSummary,
  SetIndexPage,
} from '@/redux/api/generated/studshelfApi';

export function buildCatalogItem(overrides: Partial<CatalogItem> = {}): CatalogItem {
  return {
    ...buildItem(),
    bagCodes: [],
    series: null,
    counterparts: [],
    colorVariants: [],
    contents: [],
    appearances: { items: [], nextCursor: null, totalCount: 0 },
    valueRanges: [],
    ...overrides,
  };
}

export function buildContentRow(
  item: ItemSummary,
  overrides: Partial<ContentRow> = {},
): ContentRow {
  return { item, colorId: null, quantity: 1, isSpare: false, imageUrl: null, ...overrides };
}

export function buildCatalogPage(
  items: ItemSummary[],
  nextCursor: string | null = null,
): CatalogPage {
  return { items, nextCursor, totalCount: items.length };
}

export function buildSetIndexPage(
  sets: ItemSummary[],
  nextCursor: string | null = null,
): SetIndexPage {
  return {
    ids: sets.map(({ id }) => id),
    numbers: sets.map(({ number }) => number),
    names: sets.map(({ name }) => name),
    themes: sets.map(({ theme }) => theme),
    years: sets.map(({ year }) => year),
    pieceCounts: sets.map(({ pieces }) => pieces),
    nextCursor,
  };
}
