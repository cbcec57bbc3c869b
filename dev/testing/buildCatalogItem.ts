import { randomUUID } from 'node:crypto';

import type {
  CatalogItem,
  CatalogPage,
  ContentRow,
  ItemSummary,
  SetIndexPage,
} from '@/redux/api/generated/studshelfApi';

export function buildItemSummary(overrides: Partial<ItemSummary> = {}): ItemSummary {
  return {
    id: randomUUID(),
    type: 'set',
    number: '10497-1',
    name: 'Galaxy Explorer',
    theme: 'Icons',
    year: 2022,
    pieces: 1254,
    imageUrl: null,
    ...overrides,
  };
}

export function buildCatalogItem(overrides: Partial<CatalogItem> = {}): CatalogItem {
  return {
    ...buildItemSummary(),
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
