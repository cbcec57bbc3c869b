import { randomUUID } from 'node:crypto';

import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

export function buildItem(overrides: Partial<ItemSummary> = {}): ItemSummary {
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
