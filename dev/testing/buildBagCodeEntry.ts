import { randomUUID } from 'node:crypto';

import type { BagCodeEntry, ItemSummary } from '@/redux/api/generated/studshelfApi';

function buildItem(type: ItemSummary['type'], number: string, name: string): ItemSummary {
  return {
    id: randomUUID(),
    type,
    number,
    name,
    theme: null,
    year: 2024,
    pieces: 7,
    imageUrl: null,
  };
}

export function buildBagCodeEntry(
  code: string,
  name: string,
  overrides: Partial<BagCodeEntry> = {},
): BagCodeEntry {
  return {
    code,
    item: buildItem('minifig', `fig-${code}`, name),
    boxedSet: buildItem('set', `71045-${code.at(-1)}`, name),
    series: { number: '71045', name: 'Series 25' },
    isConfirmed: true,
    valueRanges: [],
    ...overrides,
  };
}
